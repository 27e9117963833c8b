import { z } from 'zod';

import { contactField } from '@/features/auth';
import { createRequiredTextField, MAX_NAME_LENGTH } from '@/shared/lib/formFields';

export const invitationSchema = z.object({
  displayName: createRequiredTextField(MAX_NAME_LENGTH),
  contact: contactField,
});

export type InvitationInput = z.input<typeof invitationSchema>;
export type InvitationOutput = z.output<typeof invitationSchema>;
