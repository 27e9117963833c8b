import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/shared/theme';

import { TabBarItem, type TabAppearance } from './TabBarItem';

interface TabBarProps extends BottomTabBarProps {
  /** Keyed by route name. */
  tabs: Record<string, TabAppearance>;
}

/** Takes each tab's label from its `title` option and its count from `tabBarBadge`. */
export function TabBar({ tabs, state, descriptors, navigation, insets }: TabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const appearance = tabs[route.name];
        if (!appearance) throw new Error(`tabs has no entry for route name=${route.name}`);
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <TabBarItem
            key={route.key}
            {...appearance}
            label={options?.title ?? route.name}
            badgeCount={Number(options?.tabBarBadge ?? 0)}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, boxShadow: shadows.bar },
}));
