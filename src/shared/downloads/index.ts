import { useMutation } from '@tanstack/react-query';

import { ConnectionError, unwrapResponse, useApi, type ApiClient } from '@/shared/api';
import { useServices } from '@/shared/services';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

type RequestFile = (
  api: ReturnType<ApiClient['withTimeout']>,
) => Promise<{ data?: ArrayBuffer; response: Response }>;

/** Returns a mutation that downloads a file and opens the share sheet with it. */
export function useShareDownload(
  file: { name: string; mimeType: string },
  requestFile: RequestFile,
) {
  const api = useApi();
  const { sharing } = useServices();

  return useMutation({
    async mutationFn() {
      const call = requestFile(api.withTimeout(DOWNLOAD_TIMEOUT_MS));
      const content = await unwrapResponse(call);
      // A captive portal also answers 200, and its page must not be saved as the file.
      const contentType = (await call).response.headers.get('Content-Type');
      if (contentType !== file.mimeType) {
        throw new ConnectionError(`contentType=${contentType} is not mimeType=${file.mimeType}`);
      }
      await sharing.shareFile({ ...file, content });
    },
  });
}
