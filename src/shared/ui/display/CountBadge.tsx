import { View } from 'react-native';

import { createStyles } from '@/shared/theme';

import { Text } from '../text/Text';

const MAX_DISPLAYED_COUNT = 99;

/** Overlaps the top end corner of its parent, whose accessibility label must include `count`. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) return null;

  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" color="onBrand" align="center" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    end: -spacing.xxs,
    minWidth: 18,
    height: 18,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
}));
