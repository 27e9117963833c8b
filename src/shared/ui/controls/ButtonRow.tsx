import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { getMinCellWidth } from './getMinCellWidth';

/** Lays buttons side by side across the full width, and wraps those that do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const minWidth = getMinCellWidth(Children.toArray(children).length);

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
