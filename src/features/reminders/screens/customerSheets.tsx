import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomer, type Customer } from '@/shared/outbox';
import { Sheet } from '@/shared/ui';

import { PhoneSheet } from '../components/PhoneSheet';
import { PromiseSheet } from '../components/PromiseSheet';
import { StatementPdfSheet } from '../components/StatementPdfSheet';

function createSheetScreen(Content: ComponentType<{ customer: Customer; onClose: () => void }>) {
  return function CustomerSheetScreen({ route }: { route: { params: { customerId: string } } }) {
    const { t } = useTranslation('errors');
    const { goBack } = useNavigation();
    const customer = useCustomer(route.params.customerId);

    // A customer who was added on this phone disappears if the server refuses that write.
    if (!customer) return <Sheet title={t('codes.not_found')} onClose={goBack} />;
    return <Content customer={customer} onClose={goBack} />;
  };
}

export const CustomerPhoneScreen = createSheetScreen(PhoneSheet);
export const PromiseScreen = createSheetScreen(PromiseSheet);
export const StatementPdfScreen = createSheetScreen(StatementPdfSheet);
