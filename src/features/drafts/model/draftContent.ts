import { z } from 'zod';

const draftContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({
    kind: z.enum(['voice', 'image', 'spreadsheet']),
    file: z.object({ uri: z.string(), mimeType: z.string() }),
    documentType: z.enum(['notebook', 'cheque', 'spreadsheet']).optional(),
  }),
]);

export type DraftContent = z.infer<typeof draftContentSchema>;

/** What is needed to send a submission again after a restart. */
export const storedSubmissionSchema = z.object({
  clientId: z.string(),
  content: draftContentSchema,
});
