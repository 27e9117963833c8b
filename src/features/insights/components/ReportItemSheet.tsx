import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { formatPeriod, type Period } from '@/shared/lib/periods';
import { Button, ModalSheet } from '@/shared/ui';

import { ReportFigures } from './ReportFigures';

interface ReportItemSheetProps {
  item: Schemas['ReportItem'];
  period: Period;
  onClose: () => void;
}

export function ReportItemSheet({ item, period, onClose }: ReportItemSheetProps) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const language = useLanguage();

  function openCustomer() {
    onClose();
    navigation.navigate('CustomerDetail', { customerId: item.customerId });
  }

  return (
    <ModalSheet
      isVisible
      title={item.customerName}
      subtitle={formatPeriod(period, language)}
      onClose={onClose}
    >
      <ReportFigures totals={item} />
      <Button variant="tinted" label={t('report.openCustomer')} onPress={openCustomer} />
    </ModalSheet>
  );
}
