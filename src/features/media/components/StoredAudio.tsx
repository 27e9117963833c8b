import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '@/shared/lib/dates';
import { createStyles } from '@/shared/theme';
import { IconButton, ProgressBar, Row, Text } from '@/shared/ui';

import { useMediaUri } from '../api/mediaQueries';
import { useIsMicrophoneInUse } from '../hooks/useIsMicrophoneInUse';

const PLAYER_OPTIONS = { updateInterval: 100 };

interface StoredAudioProps {
  mediaKey: string;
  durationSeconds: number;
}

export function StoredAudio({ mediaKey, durationSeconds }: StoredAudioProps) {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const { data: uri, isError, refetch } = useMediaUri(mediaKey, 'wav');
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  const { playing: isPlaying, currentTime } = useAudioPlayerStatus(player);
  const isMicrophoneInUse = useIsMicrophoneInUse();

  useEffect(() => {
    if (isMicrophoneInUse && isPlaying) player.pause();
  }, [isMicrophoneInUse, isPlaying, player]);

  // A voice note lasts a few seconds, so it always plays from its start.
  async function playAudio() {
    await setAudioModeAsync({ playsInSilentMode: true });
    await player.seekTo(0);
    player.play();
  }

  if (isError) {
    return (
      <Row gap="xxs" style={styles.player}>
        <IconButton
          icon="refresh"
          variant="plain"
          accessibilityLabel={t('common:retry')}
          onPress={() => void refetch()}
        />
        <Text variant="secondary" color="textSecondary" style={styles.content}>
          {t('audioNotLoaded')}
        </Text>
      </Row>
    );
  }

  return (
    <Row gap="xxs" style={styles.player}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        variant="plain"
        color="brand"
        accessibilityLabel={t(isPlaying ? 'stopAudio' : 'playAudio')}
        isDisabled={!uri || isMicrophoneInUse}
        onPress={isPlaying ? () => player.pause() : playAudio}
      />
      <View style={styles.content}>
        <ProgressBar
          progress={isPlaying ? currentTime / durationSeconds : 0}
          accessibilityLabel={t('kinds.voice')}
        />
      </View>
      <Text variant="label" color="textSecondary">
        {formatDuration(isPlaying ? currentTime : durationSeconds)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  player: { paddingEnd: spacing.md, borderRadius: radii.full, backgroundColor: colors.inputFill },
  content: { flex: 1, marginEnd: spacing.xs },
}));
