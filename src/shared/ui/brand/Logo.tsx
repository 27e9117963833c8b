import { View } from 'react-native';

import { createStyles } from '@/shared/theme';

import { LeafMark } from './LeafMark';

/** The app icon. Decorative: show the app's name beside it. */
export function Logo({ size = 72 }: { size?: number }) {
  const styles = useStyles();

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <LeafMark size={size * 0.64} color="onBrand" />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
}));
