import type { OutboxWrite } from '@/shared/outbox';
import type { Business } from '@/shared/session';

import { ChangeRow } from './ChangeRow';
import { convertWrite } from '../model/listedChange';

interface WriteRowProps {
  write: OutboxWrite;
  business: Pick<Business, 'currency' | 'timezone'>;
}

export function WriteRow({ write, business }: WriteRowProps) {
  return <ChangeRow change={convertWrite(write, business.currency)} business={business} />;
}
