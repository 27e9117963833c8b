import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/shared/theme';

import { getMinCellWidth } from './getMinCellWidth';
import { useRowLayout } from '../layout/useRowLayout';

/** The rest of a wide row is left for the gaps and for one longer label. */
const EVENLY_SHARED_PERCENTAGE = 84;

function getCellSize(cellCount: number, isWide: boolean): ViewStyle {
  if (!isWide) return { minWidth: getMinCellWidth(cellCount) };
  if (cellCount === 2) return { flexBasis: 0 };
  return { minWidth: `${EVENLY_SHARED_PERCENTAGE / cellCount}%` };
}

/** Lays buttons side by side across the full width, and wraps those that do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const cellSize = getCellSize(Children.toArray(children).length, useRowLayout() === 'regular');

  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, cellSize]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
