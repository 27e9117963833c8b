import { ChequeTile } from '@/features/cheques';
import { RemindTile, StatementTile } from '@/features/reminders';
import type { Customer } from '@/shared/outbox';
import { ButtonRow } from '@/shared/ui';

import { CallTile } from './CallTile';

export function CustomerActions({ customer }: { customer: Customer }) {
  return (
    <ButtonRow>
      <RemindTile customer={customer} />
      <ChequeTile customer={customer} />
      <StatementTile customer={customer} />
      {customer.phoneE164 !== null && <CallTile phoneE164={customer.phoneE164} />}
    </ButtonRow>
  );
}
