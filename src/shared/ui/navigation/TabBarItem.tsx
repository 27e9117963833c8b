import { View } from 'react-native';

import { createStyles } from '@/shared/theme';

import { PressableScale } from '../controls/PressableScale';
import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../text/Text';

export interface TabAppearance {
  icon: IconName;
  selectedIcon: IconName;
  isRaised?: boolean;
}

interface TabBarItemProps extends TabAppearance {
  label: string;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  icon,
  selectedIcon,
  isRaised,
  label,
  badgeCount,
  isSelected,
  onPress,
}: TabBarItemProps) {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'textSecondary';

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={badgeCount ? `${label}, ${badgeCount}` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.icon, isRaised && styles.raisedIcon]}>
        <Icon
          name={isSelected || isRaised ? selectedIcon : icon}
          size={24}
          color={isRaised ? 'onBrand' : color}
        />
        <CountBadge count={badgeCount} />
      </View>
      <Text
        variant="caption"
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const ICON_HEIGHT = 28;
const RAISED_ICON_SIZE = 48;

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.xs },
  icon: { width: 36, height: ICON_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  raisedIcon: {
    width: RAISED_ICON_SIZE,
    height: RAISED_ICON_SIZE,
    marginTop: ICON_HEIGHT - RAISED_ICON_SIZE,
    bottom: 2,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
    boxShadow: `0 0 0 4px ${colors.card}`,
  },
}));
