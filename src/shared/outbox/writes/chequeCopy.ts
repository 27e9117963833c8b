import { z } from 'zod';

import { chequeFieldsSchema } from './chequeFields';
import { CHEQUE_DEFAULTS, type Cheque } from '../model/rows';

/** The cheque as the member saw it. Version 0.1.0 stored these fields of every cheque. */
export const chequeCopySchema = chequeFieldsSchema
  .omit({ occurredOn: true, drawerName: true, note: true })
  .extend({
    id: z.string(),
    status: z.enum(['pending', 'cleared', 'bounced']),
    isCancelled: z.boolean(),
    bounceEntryId: z.string().nullable(),
  });

/** Returns a row that stands in for the cheque until that is downloaded. */
export function convertChequeCopy(copy: z.infer<typeof chequeCopySchema>): Cheque {
  return { ...CHEQUE_DEFAULTS, ...copy, occurredOn: copy.dueDate, createdBy: '', createdAt: '' };
}
