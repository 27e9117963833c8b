import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenHeader, ScrollScreen } from '@/shared/ui';

export function ReadOnlyNotice({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['billing', 'common']);

  return (
    <ScrollScreen header={<ScreenHeader onBack={onClose} />}>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('readOnly.title')}
        message={t('readOnly.askOwner')}
        action={{ label: t('common:ok'), onPress: onClose }}
      />
    </ScrollScreen>
  );
}
