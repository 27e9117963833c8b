import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '@/shared/ui';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('settings');

  return (
    <ScrollScreen>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ icon: 'refresh', label: t('crash.action'), onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
