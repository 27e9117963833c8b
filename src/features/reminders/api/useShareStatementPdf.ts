import { useShareDownload } from '@/shared/downloads';
import type { Period } from '@/shared/lib/periods';
import type { Customer } from '@/shared/outbox';

/** A file name has at most 255 bytes, and a character up to four. */
const MAX_NAME_CHARACTER_COUNT = 40;

/** Returns a mutation that downloads a period's statement and opens the share sheet with it. */
export function useShareStatementPdf({ id, name }: Customer, { startDate, endDate }: Period) {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const safeName = [...words.join('-')].slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  const file = { name: `${safeName}_${startDate}_${endDate}.pdf`, mimeType: 'application/pdf' };

  return useShareDownload(file, (api) =>
    api.GET('/customers/{id}/statement-pdf', {
      params: { path: { id }, query: { from: startDate, to: endDate } },
      parseAs: 'arrayBuffer',
    }),
  );
}
