import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { Text } from '../text/Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
}

/** A label and its value, for a padded Card. A value that does not fit moves below. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View style={styles.row}>
      <Text variant="control" weight="regular" color="textSecondary">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="control" align="end" style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
