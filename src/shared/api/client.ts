import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import { ignoreError } from '@/shared/async';

import { ApiError, ConnectionError } from './errors';
import type { paths } from './generated';

const DEFAULT_TIMEOUT_MS = 20_000;

const errorBodySchema = z.object({
  code: z.string().regex(/^[a-z_]+$/),
  message: z.string(),
  recordId: z.string().optional(),
  isAccountDeleted: z.boolean().optional(),
  retryAfterSeconds: z.number().optional(),
});

type Transport = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

export interface ApiClient extends Client<paths> {
  /** `transport` replaces `fetch`, which cannot report the progress of an upload. */
  withTimeout(timeoutMs: number, transport?: Transport): Client<paths>;
}

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  token?: string;
  /** Called with every `ApiError` before it is thrown. */
  onApiError?: (error: ApiError) => void;
}

/** Creates a client whose calls reject on any status but 2xx. Pass them to `unwrapResponse`. */
export function createApiClient({ apiUrl, fetch, token, onApiError }: ApiClientOptions): ApiClient {
  async function sendRequest(
    request: Request,
    timeoutMs: number,
    transport: Transport,
  ): Promise<Response> {
    // The server corrects a write's `recordedAt` by the error of this phone's clock.
    if (request.method !== 'GET') request.headers.set('Device-Time', new Date().toISOString());
    const response = await transport(request, { signal: AbortSignal.timeout(timeoutMs) });
    if (response.ok) return response;

    const body = errorBodySchema.safeParse(await response.json().catch(ignoreError));
    if (!body.success) {
      throw new ConnectionError(`status=${response.status} came without the API's error body`);
    }
    const { code, recordId, isAccountDeleted, retryAfterSeconds } = body.data;
    const error = new ApiError(
      response.status,
      code,
      recordId,
      isAccountDeleted,
      retryAfterSeconds,
    );
    onApiError?.(error);
    throw error;
  }

  function withTimeout(timeoutMs: number, transport: Transport = fetch): Client<paths> {
    return createClient<paths>({
      baseUrl: apiUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      fetch: (request) => sendRequest(request, timeoutMs, transport),
    });
  }

  return { ...withTimeout(DEFAULT_TIMEOUT_MS), withTimeout };
}

/** On Android, a dropped connection resolves with the bytes that were received until then. */
function checkBodyLength({ byteLength }: ArrayBuffer, headers: Headers): void {
  // The header of a compressed response counts the compressed bytes.
  if (headers.has('Content-Encoding')) return;
  const contentLength = Number(headers.get('Content-Length'));
  if (byteLength < contentLength) {
    throw new ConnectionError(`byteLength=${byteLength} is below contentLength=${contentLength}`);
  }
}

type ApiCall<Data> = Promise<{ data?: Data; response: Response }>;

/** Resolves to the body of a client call, or rejects with `ApiError` or `ConnectionError`. */
export async function unwrapResponse<Data>(call: ApiCall<Data>): Promise<Data> {
  const { data, response } = await call.catch((cause: unknown) => {
    if (cause instanceof ApiError || cause instanceof ConnectionError) throw cause;
    throw new ConnectionError('The request failed or its response was not JSON', { cause });
  });
  if (data === undefined && response.status !== 204) {
    throw new ConnectionError(`status=${response.status} came with an empty body`);
  }
  if (data instanceof ArrayBuffer) checkBodyLength(data, response.headers);
  return data as Data;
}

/** Like `unwrapResponse`, but rejects a body without `expectedId`, such as a proxy's JSON. */
export async function unwrapRecord<Data extends { id: string }>(
  call: ApiCall<Data>,
  expectedId: string,
): Promise<Data> {
  const record = await unwrapResponse(call);
  if (record?.id !== expectedId) {
    throw new ConnectionError(`The response was not the record with id=${expectedId}`);
  }
  return record;
}

/** Like `unwrapResponse`, but rejects any status other than 204, such as a proxy's 200. */
export async function expectNoContent(call: ApiCall<unknown>): Promise<void> {
  if ((await unwrapResponse(call)) !== undefined) {
    throw new ConnectionError('The response had a body instead of status=204');
  }
}
