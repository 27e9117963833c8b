import { useTranslation } from 'react-i18next';

import { usePendingCheques, type Cheque } from '@/shared/outbox';
import { SegmentedControl } from '@/shared/ui';

interface StatusTabsProps {
  value: Cheque['status'];
  onChange: (status: Cheque['status']) => void;
}

export function StatusTabs({ value, onChange }: StatusTabsProps) {
  const { t } = useTranslation('cheques');
  const chequeCount = usePendingCheques().length;
  const pendingLabel =
    chequeCount > 0 ? t('tabs.pendingWithCount', { chequeCount }) : t('tabs.pending');

  return (
    <SegmentedControl
      accessibilityLabel={t('tabs.label')}
      options={[
        { value: 'pending', label: pendingLabel },
        { value: 'cleared', label: t('tabs.cleared') },
        { value: 'bounced', label: t('tabs.bounced') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
