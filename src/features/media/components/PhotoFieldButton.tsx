import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { createStyles } from '@/shared/theme';
import { Icon, PressableScale } from '@/shared/ui';

import { PhotoMenu } from './PhotoMenu';
import type { PhotoField } from '../hooks/usePhotoField';

/** A camera button as high as an input, which becomes the photo's thumbnail. */
export function PhotoFieldButton({ field: { photo, menu, removePhoto } }: { field: PhotoField }) {
  const { t } = useTranslation('attachments');
  const styles = useStyles();

  return (
    <View>
      <PressableScale
        accessibilityLabel={t(photo ? 'replace' : 'attach')}
        onPress={menu.openMenu}
        style={styles.button}
      >
        {photo ? (
          <>
            <Image
              aria-hidden
              source={{ uri: photo.uri }}
              resizeMethod="resize"
              style={styles.thumbnail}
            />
            <View style={styles.badge}>
              <Icon name="checkmark" size={12} color="onBrand" />
            </View>
          </>
        ) : (
          <Icon name="camera-outline" color="textSecondary" />
        )}
      </PressableScale>
      <PhotoMenu menu={menu} hasPhoto={photo !== undefined} onRemove={removePhoto} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
  thumbnail: { width: '100%', height: '100%', borderRadius: radii.input },
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    end: -spacing.xxs,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
