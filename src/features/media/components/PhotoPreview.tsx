import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { createStyles } from '@/shared/theme';
import { Icon, PressableScale } from '@/shared/ui';

import { PhotoViewer } from './PhotoViewer';

export const DEFAULT_PREVIEW_HEIGHT = 140;

interface PhotoPreviewProps {
  uri: string;
  height?: number;
}

/** A full-width preview that opens the photo on the whole screen. */
export function PhotoPreview({ uri, height = DEFAULT_PREVIEW_HEIGHT }: PhotoPreviewProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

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

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  frame: { borderRadius: radii.button, backgroundColor: colors.inputFill, overflow: 'hidden' },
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
