import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ActivityScreen } from '@/features/activity';
import { AssistantScreen } from '@/features/assistant';
import { ChequesScreen } from '@/features/cheques';
import { usePendingDraftCount } from '@/features/drafts';
import { LedgerScreen } from '@/features/ledger';
import { ChequeNotifications } from '@/features/notifications';
import { SettingsScreen } from '@/features/settings';
import type { TabParamList } from '@/shared/navigation';
import { useIsOwner } from '@/shared/session';
import { AfterPaint, TabBar } from '@/shared/ui';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_APPEARANCES = {
  Ledger: { icon: 'book-outline', selectedIcon: 'book' },
  Cheques: { icon: 'card-outline', selectedIcon: 'card' },
  Assistant: { icon: 'mic-outline', selectedIcon: 'mic', isRaised: true },
  Activity: { icon: 'time-outline', selectedIcon: 'time' },
  Settings: { icon: 'settings-outline', selectedIcon: 'settings' },
} as const;

export function TabNavigator() {
  const { t } = useTranslation('navigation');
  const isOwner = useIsOwner();
  const pendingDraftCount = usePendingDraftCount();

  return (
    <>
      <AfterPaint>
        <ChequeNotifications />
      </AfterPaint>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={TAB_APPEARANCES} />}
      >
        <Tab.Screen
          name="Ledger"
          getComponent={() => LedgerScreen}
          options={{ title: t('ledger') }}
        />
        <Tab.Screen
          name="Cheques"
          getComponent={() => ChequesScreen}
          options={{ title: t('cheques') }}
        />
        {isOwner && (
          <Tab.Screen
            name="Assistant"
            getComponent={() => AssistantScreen}
            options={{ title: t('assistant'), tabBarBadge: pendingDraftCount }}
          />
        )}
        <Tab.Screen
          name="Activity"
          getComponent={() => ActivityScreen}
          options={{ title: t('activity') }}
        />
        <Tab.Screen
          name="Settings"
          getComponent={() => SettingsScreen}
          options={{ title: t('settings') }}
        />
      </Tab.Navigator>
    </>
  );
}
