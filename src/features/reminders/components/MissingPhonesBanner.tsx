import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLedger } from '@/shared/outbox';
import { Banner } from '@/shared/ui';

import { listDebtorsWithoutPhone } from '../model/collection';

export function MissingPhonesBanner() {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const count = listDebtorsWithoutPhone(useLedger().customers).length;

  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="call-outline"
      message={t('missingPhones.count', { count })}
      action={{ label: t('common:add'), onPress: () => navigation.navigate('MissingPhones') }}
    />
  );
}
