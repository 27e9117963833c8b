import { useTranslation } from 'react-i18next';

import { createStyles, radii } from '@/shared/theme';
import { Icon, PressableScale, Skeleton, Text } from '@/shared/ui';

import { DEFAULT_PREVIEW_HEIGHT, PhotoPreview } from './PhotoPreview';
import { useMediaUri } from '../api/mediaQueries';

interface StoredPhotoProps {
  mediaKey: string;
  height?: number;
}

/** Downloads a photo from the server, and shows its preview. */
export function StoredPhoto({ mediaKey, height = DEFAULT_PREVIEW_HEIGHT }: StoredPhotoProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { data: uri, isFetching, refetch } = useMediaUri(mediaKey, 'jpg');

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

  return <PhotoPreview uri={uri} height={height} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.inputFill,
  },
}));
