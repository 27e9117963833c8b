import { z } from 'zod';

import { BOUNCE_REASONS } from '@/shared/lib/bounceReasons';
import { createOptionalAmountField } from '@/shared/lib/formFields';

export function createBounceFormSchema(currency: string) {
  return z.object({
    reason: z.enum(BOUNCE_REASONS).nullable(),
    feeAmount: createOptionalAmountField(currency),
  });
}
