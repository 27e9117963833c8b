import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { createStyles, radii } from '@/shared/theme';
import { Icon, PressableScale, Skeleton, Text } from '@/shared/ui';

import { PhotoViewer } from './PhotoViewer';
import { useMediaUri } from '../api/mediaQueries';

const DEFAULT_HEIGHT = 140;

interface StoredPhotoProps {
  mediaKey: string;
  height?: number;
}

/** A full-width preview that opens the photo on the whole screen. */
export function StoredPhoto({ mediaKey, height = DEFAULT_HEIGHT }: StoredPhotoProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { data: uri, isFetching, refetch } = useMediaUri(mediaKey, 'jpg');
  const [isOpen, setIsOpen] = useState(false);

  if (!uri && isFetching) return <Skeleton height={height} radius={radii.button} />;
  if (!uri) {
    return (
      <PressableScale
        accessibilityLabel={t('photoNotLoaded')}
        onPress={() => void refetch()}
        style={[styles.frame, { minHeight: height }]}
      >
        <Icon name="cloud-offline-outline" color="textSecondary" />
        <Text variant="secondary" color="textSecondary" align="center">
          {t('photoNotLoaded')}
        </Text>
      </PressableScale>
    );
  }

  return (
    <>
      <PressableScale
        accessibilityLabel={t('openPhoto')}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, { height }]}
      >
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        <View style={styles.expandBadge}>
          <Icon name="expand-outline" size={16} />
        </View>
      </PressableScale>
      {isOpen && <PhotoViewer uri={uri} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, shadows, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.inputFill,
    overflow: 'hidden',
  },
  expandBadge: {
    position: 'absolute',
    end: spacing.xs,
    bottom: spacing.xs,
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
}));
