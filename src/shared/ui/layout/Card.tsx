import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/shared/theme';

import { SurfaceContext } from './SurfaceContext';

interface CardProps extends ViewProps {
  /** Pass false for children with their own padding, such as ListRow. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, children, ...viewProps }: CardProps) {
  const styles = useStyles();

  return (
    <View {...viewProps} style={[styles.card, isPadded ? styles.padded : styles.clipped, style]}>
      <SurfaceContext value="card">{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
  padded: { padding: spacing.md, gap: spacing.sm },
  clipped: { overflow: 'hidden' },
}));
