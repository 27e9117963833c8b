import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/shared/theme';

import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  trailing?: ReactNode;
}

export function SectionHeader({ title, color = 'textSecondary', trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color={color} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
