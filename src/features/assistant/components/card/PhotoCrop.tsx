import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { useMediaUri } from '@/features/media';
import type { Schemas } from '@/shared/api';
import { createStyles } from '@/shared/theme';

interface PhotoCropProps {
  media: Schemas['MediaRead'];
  box: Schemas['BoundingBox'];
}

const MAX_WIDTH = 150;
const MAX_HEIGHT = 56;

/** The part of a photo from which a value was read. */
export function PhotoCrop({ media, box }: PhotoCropProps) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { data: uri } = useMediaUri(media.mediaKey, 'jpg');
  if (!media.width || !media.height) return null;

  const scale = Math.min(
    MAX_WIDTH / (box.width * media.width),
    MAX_HEIGHT / (box.height * media.height),
  );
  const [width, height] = [media.width * scale, media.height * scale];
  // The frame centres the photo, and a transform is not mirrored in a right-to-left layout.
  const transform = [
    { translateX: (0.5 - box.x - box.width / 2) * width },
    { translateY: (0.5 - box.y - box.height / 2) * height },
  ];

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('card.crop')}
      style={[styles.frame, { width: box.width * width, height: box.height * height }]}
    >
      {uri ? <Image aria-hidden source={{ uri }} style={{ width, height, transform }} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tag,
    backgroundColor: colors.inputFill,
  },
}));
