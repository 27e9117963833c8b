import { View } from 'react-native';

import { removeInvisibleMarks } from '@/shared/lib/bidi';
import { createStyles } from '@/shared/theme';

import { Card } from './Card';
import { FigureCell, type Figure } from './FigureCell';
import { useRowLayout } from './useRowLayout';

/** In characters. A longer amount needs the badge's width. */
const MAX_LENGTH_BESIDE_BADGE = 11;
/** In points: what a character of an amount needs to stay legible, and a cell's padding. */
const MIN_CHARACTER_WIDTH = 6;
const CELL_PADDING = 20;

function countCharacters({ amountText }: Figure): number {
  return removeInvisibleMarks(amountText).length;
}

/** Two or three amounts side by side. One that would shrink too far moves to the next line. */
export function FigureCard({ figures }: { figures: readonly Figure[] }) {
  const styles = useStyles();
  const layout = useRowLayout();
  const maxLength = Math.max(...figures.map(countCharacters));
  const canShowBadge = layout === 'regular' && maxLength <= MAX_LENGTH_BESIDE_BADGE;
  const flexBasis = layout === 'stacked' ? '100%' : maxLength * MIN_CHARACTER_WIDTH + CELL_PADDING;

  return (
    <Card isPadded={false}>
      <View style={styles.cells}>
        {figures.map((figure, index) => (
          <View key={index} style={{ flexGrow: 1, flexBasis }}>
            <FigureCell {...figure} canShowBadge={canShowBadge} />
            <View style={styles.divider} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // Clips the divider before the first cell of each line.
  cells: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: 6, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    start: -1,
    top: spacing.sm,
    bottom: spacing.sm,
    width: 1,
    backgroundColor: colors.divider,
  },
}));
