import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '@/shared/lib/dates';
import { createStyles } from '@/shared/theme';
import { Icon, IconButton, Row, Text } from '@/shared/ui';

const SAMPLE_INTERVAL_MS = 100;
/** The server accepts 120 s, and the recorder takes a moment to stop. */
const MAX_DURATION_MS = 118_000;
const MAX_LEVEL_COUNT = 40;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface RecordingBarProps {
  getInputLevel: () => number;
  onSend: () => void;
  onDiscard: () => void;
}

/** Mounted while recording. Reaching the time limit, or leaving the tab, sends the recording. */
export function RecordingBar({ getInputLevel, onSend, onDiscard }: RecordingBarProps) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const navigation = useNavigation();
  const [durationMs, setDurationMs] = useState(0);
  const [levels, setLevels] = useState<number[]>([]);

  const sampleRecording = useEffectEvent((elapsedMs: number) => {
    setDurationMs(elapsedMs);
    setLevels([...levels, getInputLevel()].slice(-MAX_LEVEL_COUNT));
    if (elapsedMs >= MAX_DURATION_MS || !navigation.isFocused()) onSend();
  });

  useEffect(() => {
    const startTime = Date.now();
    const interval = setInterval(() => sampleRecording(Date.now() - startTime), SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <Row>
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="textSecondary"
        accessibilityLabel={t('composer.discardRecording')}
        onPress={onDiscard}
      />
      <Icon name="ellipse" size={10} color="error" />
      <Text role="timer" variant="control" style={styles.duration}>
        {formatDuration(durationMs / 1000)}
      </Text>
      <View aria-hidden style={styles.waveform}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.levelBar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
          />
        ))}
      </View>
      <IconButton
        icon="arrow-up"
        variant="filled"
        accessibilityLabel={t('composer.sendRecording')}
        onPress={onSend}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  duration: { fontVariant: ['tabular-nums'] },
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    overflow: 'hidden',
  },
  levelBar: { width: 3, borderRadius: radii.full, backgroundColor: colors.brand },
}));
