import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENTRY_APPEARANCES } from '@/features/entries';
import { spacing, useTheme } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

import type { EntryType } from '../../model/entryForm';

interface SwipeActionProps {
  type: EntryType;
  edge: 'start' | 'end';
}

/** The coloured half of a row's background that a swipe uncovers. */
export function SwipeAction({ type, edge }: SwipeActionProps) {
  const { t } = useTranslation('common');
  const { icon, tone } = ENTRY_APPEARANCES[type];
  const backgroundColor = useTheme().colors[tone];

  return (
    <View style={[styles.background, { backgroundColor, alignItems: `flex-${edge}` }]}>
      <View style={styles.label}>
        <Icon name={icon} size={20} color="onBrand" />
        <Text variant="control" color="onBrand" maxFontSizeMultiplier={1.3}>
          {t(type)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, justifyContent: 'center' },
  label: { minWidth: 88, alignItems: 'center', paddingHorizontal: spacing.xs },
});
