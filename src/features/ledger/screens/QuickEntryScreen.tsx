import { useState } from 'react';

import { getBalanceChange } from '@/shared/lib/entryCategories';
import { useFrozenValue } from '@/shared/lib/useFrozenValue';
import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer, useRefusedWrite } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useToday } from '@/shared/session';

import { MissingCustomer } from '../components/MissingCustomer';
import { QuickEntrySheet } from '../components/quickEntry/QuickEntrySheet';
import { createEntryDraft } from '../model/entryWrites';

export function QuickEntryScreen({ route: { params } }: StackScreenProps<'QuickEntry'>) {
  const { createId } = useServices();
  const today = useToday();
  const refusedWrite = useRefusedWrite(params.refusedClientId);
  const [draft] = useState(() =>
    createEntryDraft(params, {
      clientId: params.refusedClientId ?? createId(),
      refusedWrite,
      today,
    }),
  );
  const [customerId, setCustomerId] = useState(params.customerId);
  const [isSaving, setIsSaving] = useState(false);
  // While the sheet closes, the live balance already counts the entry, which would show twice.
  const customer = useFrozenValue(useCustomer(customerId), isSaving);
  const originalCustomer = useCustomer(draft.original?.customerId);

  if (!customer) return <MissingCustomer />;
  const originalChange =
    draft.original && originalCustomer?.id === customer.id ? getBalanceChange(draft.original) : 0;
  return (
    <QuickEntrySheet
      draft={draft}
      customer={customer}
      baseBalance={customer.balance - originalChange}
      onChangeCustomer={setCustomerId}
      onSavingChange={setIsSaving}
    />
  );
}
