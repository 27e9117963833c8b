import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/shared/theme';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();

  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
