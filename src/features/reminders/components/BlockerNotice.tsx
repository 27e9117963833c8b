import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncNow } from '@/shared/outbox';
import { Card, EmptyState } from '@/shared/ui';

import type { ReminderBlocker } from '../model/blockers';

export function BlockerNotice({ blocker }: { blocker: ReminderBlocker }) {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const retryAction = { label: t('common:retry'), onPress: syncNow };
  const reviewAction = { label: t('blockers.review'), onPress: () => navigation.navigate('Sync') };
  const appearances = {
    offline: { icon: 'cloud-offline-outline', tone: 'warning', secondaryAction: retryAction },
    unsent: { icon: 'time-outline', tone: 'neutral', secondaryAction: reviewAction },
    notSaved: { icon: 'alert-circle-outline', tone: 'error', secondaryAction: reviewAction },
    nothingOwed: { icon: 'checkmark-done-outline' },
  } as const;

  return (
    <Card>
      <EmptyState
        {...appearances[blocker]}
        title={t(`blockers.${blocker}.title`)}
        message={t(`blockers.${blocker}.message`)}
      />
    </Card>
  );
}
