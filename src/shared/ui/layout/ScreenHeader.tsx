import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/shared/theme';

import { useRowLayout } from './useRowLayout';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** Pass false inside a list whose content already has the gutter. */
  hasGutter?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  hasGutter = true,
}: ScreenHeaderProps) {
  const { t } = useTranslation('common');
  const isTitleLarge = useRowLayout() === 'regular' && !onBack;

  return (
    <View style={[styles.header, hasGutter ? styles.gutter : styles.insideList]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon="chevron-back" accessibilityLabel={t('back')} onPress={onBack} />
        )}
        <View style={styles.title}>
          {title ? (
            <Text
              role="heading"
              variant={isTitleLarge ? 'title' : 'section'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {subtitle ? (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  gutter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  // The list's own top padding completes the spacing, so both placements line up.
  insideList: { paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
