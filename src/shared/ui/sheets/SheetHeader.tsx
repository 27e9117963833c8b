import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/shared/theme';

import { PressableScale } from '../controls/PressableScale';
import { IconBadge } from '../display/IconBadge';
import { useIsShortWindow } from '../layout/useIsShortWindow';
import { Text } from '../text/Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A control that is shown instead of `title`, for a sheet with no height to spare. */
  titleControl?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, titleControl, onClose }: SheetHeaderProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const lineCount = isShortWindow && subtitle ? 1 : 2;

  return (
    <View style={[styles.header, isShortWindow && styles.compactHeader]}>
      <View style={styles.handle} />
      <View style={styles.row}>
        {leading}
        <View style={styles.texts}>
          {titleControl ?? (
            <Text role="heading" variant={leading ? 'row' : 'section'} numberOfLines={lineCount}>
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <PressableScale
          accessibilityLabel={t('close')}
          onPress={() => onClose()}
          style={styles.closeButton}
        >
          <IconBadge icon="close" tone="neutral" />
        </PressableScale>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  compactHeader: { gap: spacing.xxs, paddingVertical: spacing.xxs },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  closeButton: { padding: spacing.xxs, marginEnd: -spacing.xxs },
}));
