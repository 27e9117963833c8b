import { z } from 'zod';

export const draftContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({
    kind: z.enum(['voice', 'image', 'spreadsheet']),
    file: z.object({ uri: z.string(), mimeType: z.string() }),
    documentType: z.enum(['notebook', 'cheque', 'spreadsheet']).optional(),
  }),
]);

export type DraftContent = z.infer<typeof draftContentSchema>;
