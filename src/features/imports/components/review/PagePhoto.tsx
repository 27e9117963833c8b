import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PhotoViewer, StoredPhoto, useMediaUri } from '@/features/media';
import type { Schemas } from '@/shared/api';
import { createStyles, spacing } from '@/shared/theme';
import { PressableScale } from '@/shared/ui';

import { MarkedPage } from './MarkedPage';
import { computePhotoLayout } from '../../model/photoLayout';
import type { DraftLine } from '../../model/reviewLine';

const WINDOW_HEIGHT_FRACTION = 0.23;
/** Enough for the marked line, which is compared with the field that is being typed. */
const HEIGHT_WITH_KEYBOARD = 72;

interface PagePhotoProps {
  media: Schemas['MediaRead'];
  lines: DraftLine[];
  selectedLineId: string | undefined;
}

export function PagePhoto({ media, lines, selectedLineId }: PagePhotoProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const window = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { data: uri } = useMediaUri(media.mediaKey, 'jpg');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const height = isKeyboardVisible ? HEIGHT_WITH_KEYBOARD : window.height * WINDOW_HEIGHT_FRACTION;
  const boxes = lines.flatMap((line) => line.box ?? []);
  const selectedBox = lines.find((line) => line.id === selectedLineId)?.box;
  const centeredBox = selectedBox ?? boxes[0];

  if (!uri || !centeredBox || !media.width || !media.height) {
    return (
      <View style={styles.container}>
        <StoredPhoto mediaKey={media.mediaKey} height={height} />
      </View>
    );
  }

  const viewport = { width: window.width - 2 * spacing.gutter, height };
  const layout = computePhotoLayout(viewport, media.width / media.height, boxes, centeredBox);
  return (
    <View style={styles.container}>
      <PressableScale
        accessibilityLabel={t('openPhoto')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.viewport, { height }]}
      >
        <MarkedPage uri={uri} page={layout.page} marker={selectedBox ? layout.marker : null} />
      </PressableScale>
      {isViewerOpen && <PhotoViewer uri={uri} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxs },
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.inputFill,
    overflow: 'hidden',
  },
}));
