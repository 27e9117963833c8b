import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, sizes, spacing } from '@/shared/theme';

import { SurfaceContext } from './SurfaceContext';
import { useRowLayout } from './useRowLayout';

const DIVIDER_INSETS = {
  avatar: spacing.md + sizes.avatar + spacing.sm,
  icon: spacing.md + sizes.iconBadge + spacing.sm,
  text: spacing.md,
};

const NARROW_DIVIDER_INSETS = {
  avatar: spacing.sm + sizes.avatar + spacing.xs,
  icon: spacing.sm + sizes.iconBadge + spacing.xs,
  text: spacing.sm,
};

const INSETS_BY_LAYOUT = {
  regular: DIVIDER_INSETS,
  narrow: NARROW_DIVIDER_INSETS,
  stacked: { ...NARROW_DIVIDER_INSETS, avatar: NARROW_DIVIDER_INSETS.text },
};

interface CardRowProps extends PropsWithChildren {
  index: number;
  rowCount: number;
  /** The row's leading element, after which the divider starts. */
  dividerInset?: keyof typeof DIVIDER_INSETS;
}

/** Draws consecutive rows of a virtualised list as one rounded card. It adds no height. */
export function CardRow({ index, rowCount, dividerInset = 'avatar', children }: CardRowProps) {
  const styles = useStyles();
  const insets = INSETS_BY_LAYOUT[useRowLayout()];

  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      <SurfaceContext value="card">{children}</SurfaceContext>
      {index > 0 && <View style={[styles.divider, { start: insets[dividerInset] }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  row: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: {
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
    boxShadow: shadows.lastRow,
  },
  divider: {
    position: 'absolute',
    top: 0,
    end: spacing.md,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
