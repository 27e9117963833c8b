import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Daybook } from '@/features/daybook';
import { ScreenHeader, SegmentedControl } from '@/shared/ui';

import { ActivityLog } from '../components/ActivityLog';

export function ActivityScreen() {
  const { t } = useTranslation(['activity', 'daybook']);
  const [tab, setTab] = useState<'log' | 'daybook'>('log');

  function renderHeader(actions: ReactNode) {
    return (
      <View>
        <ScreenHeader title={t('title')} hasGutter={false} actions={actions} />
        <SegmentedControl
          accessibilityLabel={t('title')}
          options={[
            { value: 'log', label: t('allChanges') },
            { value: 'daybook', label: t('daybook:title') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
    );
  }

  return tab === 'log' ? (
    <ActivityLog renderHeader={renderHeader} />
  ) : (
    <Daybook renderHeader={renderHeader} />
  );
}
