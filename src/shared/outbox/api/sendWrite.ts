import { z } from 'zod';

import { ConnectionError, unwrapResponse, type ApiClient } from '@/shared/api';

import type { OutboxWrite } from '../model';
import { getDefinition } from '../model/writes';

const acknowledgementSchema = z.object({ id: z.string(), revision: z.int() });

/** Resolves to the revision at which the server applied `write`. */
export async function sendWrite(api: ApiClient, write: OutboxWrite): Promise<number> {
  const { clientId, recordedAt } = write;
  const request = getDefinition(write).send(api, write, { clientId, recordedAt });
  const body = acknowledgementSchema.safeParse(await unwrapResponse(request));
  if (!body.success) {
    throw new ConnectionError(`The response to kind=${write.kind} was not {id, revision}`);
  }
  return body.data.revision;
}
