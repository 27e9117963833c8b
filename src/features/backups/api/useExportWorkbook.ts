import { useMutation } from '@tanstack/react-query';

import { ConnectionError, unwrapResponse, useApi } from '@/shared/api';
import { useServices } from '@/shared/services';
import { useToday } from '@/shared/session';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const EXPORT_TIMEOUT_MS = 5 * 60_000;

/** Returns a mutation that downloads the Excel workbook and opens the share sheet with it. */
export function useExportWorkbook() {
  const api = useApi();
  const { sharing } = useServices();
  const today = useToday();

  async function downloadWorkbook(): Promise<ArrayBuffer> {
    const call = api.withTimeout(EXPORT_TIMEOUT_MS).GET('/backup', { parseAs: 'arrayBuffer' });
    const content = await unwrapResponse(call);
    // A captive portal also answers 200, and its page must not be saved as a backup.
    const contentType = (await call).response.headers.get('Content-Type');
    if (contentType !== WORKBOOK_MIME_TYPE) {
      throw new ConnectionError(`contentType=${contentType} is not a workbook's`);
    }
    return content;
  }

  return useMutation({
    async mutationFn() {
      const content = await downloadWorkbook();
      const name = `Dueleaf-${today}.xlsx`;
      await sharing.shareFile({ name, mimeType: WORKBOOK_MIME_TYPE, content });
    },
  });
}
