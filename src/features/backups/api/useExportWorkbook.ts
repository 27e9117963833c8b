import { useShareDownload, WORKBOOK_MIME_TYPE } from '@/shared/downloads';
import { useToday } from '@/shared/session';

export function useExportWorkbook() {
  const file = { name: `Dueleaf-${useToday()}.xlsx`, mimeType: WORKBOOK_MIME_TYPE };
  return useShareDownload(file, (api) => api.GET('/backup', { parseAs: 'arrayBuffer' }));
}
