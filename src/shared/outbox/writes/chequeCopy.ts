import { z } from 'zod';

import type { Cheque } from '../model/rows';

const referenceSchema = z.object({ id: z.string(), customerId: z.string(), amount: z.int() });

/** The cheque as the member saw it, which describes a write after the replica is erased. */
export const chequeCopySchema = z.custom<Cheque>((data) => referenceSchema.safeParse(data).success);
