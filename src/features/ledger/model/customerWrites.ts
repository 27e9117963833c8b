import type { Customer, CustomerFields, Write } from '@/shared/outbox/model';

import type { CustomerFormOutput } from './customerForm';

interface CreationContext {
  clientId: string;
  openingDebtId: string;
}

export function buildCreationWrites(
  { openingDebt, openingDebtDate, ...fields }: CustomerFormOutput,
  { clientId, openingDebtId }: CreationContext,
): Write[] {
  const writes: Write[] = [{ kind: 'createCustomer', clientId, fields }];
  if (openingDebt !== null && openingDebt > 0) {
    writes.push({
      kind: 'createEntry',
      clientId: openingDebtId,
      customerId: clientId,
      type: 'debt',
      category: 'opening',
      amount: openingDebt,
      occurredOn: openingDebtDate,
      note: '',
    });
  }
  return writes;
}

/** Sends only the changed fields, so that another member's edit of a different field survives. */
export function buildUpdateWrites(
  { openingDebt, openingDebtDate, ...fields }: CustomerFormOutput,
  original: Customer,
  clientId: string,
): Write[] {
  const changedFields = Object.entries(fields).filter(
    ([key, value]) => value !== original[key as keyof CustomerFields],
  );
  if (changedFields.length === 0) return [];
  return [
    {
      kind: 'updateCustomer',
      clientId,
      customerId: original.id,
      changes: Object.fromEntries(changedFields),
    },
  ];
}

/** Returns the values that a refused write tried to save, for its correction. */
export function getWrittenFields(write: Write | undefined): Partial<CustomerFields> {
  if (write?.kind === 'createCustomer') return write.fields;
  return write?.kind === 'updateCustomer' ? write.changes : {};
}
