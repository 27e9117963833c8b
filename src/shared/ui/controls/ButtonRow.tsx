import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { useRowLayout } from '../layout/useRowLayout';
import { getMinCellWidth } from './getMinCellWidth';

/** Lays buttons side by side across the full width, and wraps those that do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const cellCount = Children.toArray(children).length;
  const isEqualPair = useRowLayout() === 'regular' && cellCount === 2;
  const cellStyle = isEqualPair
    ? styles.half
    : [styles.cell, { minWidth: getMinCellWidth(cellCount) }];

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  half: { flex: 1 },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
