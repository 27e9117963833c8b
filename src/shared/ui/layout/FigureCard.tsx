import { View } from 'react-native';

import { removeInvisibleMarks } from '@/shared/lib/bidi';
import { createStyles } from '@/shared/theme';

import { Card } from './Card';
import { FigureCell, type Figure } from './FigureCell';
import { useRowLayout } from './useRowLayout';

/** In characters. A longer amount needs the badge's width. */
const MAX_LENGTH_BESIDE_BADGE = 11;

/** Two or three amounts side by side. They stack only at very large text sizes. */
export function FigureCard({ figures }: { figures: readonly Figure[] }) {
  const styles = useStyles();
  const layout = useRowLayout();
  const isStacked = layout === 'stacked';
  const hasRoomForBadge =
    layout === 'regular' &&
    figures.every(
      ({ amountText }) => removeInvisibleMarks(amountText).length <= MAX_LENGTH_BESIDE_BADGE,
    );

  return (
    <Card isPadded={false} style={[styles.card, !isStacked && styles.columns]}>
      {figures.map((figure, index) => (
        <View key={index} style={!isStacked && styles.column}>
          <FigureCell {...figure} hasRoomForBadge={hasRoomForBadge} />
          {index > 0 && !isStacked && <View style={styles.divider} />}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { paddingHorizontal: 6 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  divider: {
    position: 'absolute',
    start: 0,
    top: spacing.sm,
    bottom: spacing.sm,
    width: 1,
    backgroundColor: colors.divider,
  },
}));
