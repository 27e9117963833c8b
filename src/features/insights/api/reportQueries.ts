import { useQuery } from '@tanstack/react-query';

import { LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';
import { useShareDownload, WORKBOOK_MIME_TYPE } from '@/shared/downloads';
import type { Period } from '@/shared/lib/periods';

export function usePeriodReport({ startDate, endDate }: Period) {
  const api = useApi();
  const query = { from: startDate, to: endDate };
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'report', query],
    queryFn: () => unwrapResponse(api.GET('/reports/period', { params: { query } })),
    // A report has a row per customer, so the periods that were stepped through are not kept.
    gcTime: 0,
  });
}

export function useShareReport({ startDate, endDate }: Period) {
  const params = { query: { from: startDate, to: endDate } };
  const file = { name: `Dueleaf-${startDate}_${endDate}.xlsx`, mimeType: WORKBOOK_MIME_TYPE };
  return useShareDownload(file, (api) =>
    api.GET('/reports/period/workbook', { params, parseAs: 'arrayBuffer' }),
  );
}
