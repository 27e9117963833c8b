import { useMemo } from 'react';

import { useLedger } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';

import type { ReviewEdits } from '../model/reviewEdits';
import {
  buildEmptyLine,
  groupByNameKey,
  resolveLine,
  type DraftLine,
  type ReviewLine,
} from '../model/reviewLine';

/** A keystroke resolves only the edited lines. The others keep their identity. */
export function useReviewLines(draftLines: DraftLine[], edits: ReviewEdits): ReviewLine[] {
  const { customers, customersById } = useLedger();
  const { currency } = useBusiness();
  const { addedLineIds, areAllChecked, editsByLineId } = edits;

  const context = useMemo(
    () => ({
      customersById,
      customersByNameKey: groupByNameKey(customers),
      currency,
      areAllChecked,
    }),
    [customers, customersById, currency, areAllChecked],
  );
  const uneditedLines = useMemo(() => {
    // A line that is added to a list of cheques is a cheque too.
    const kind = draftLines.at(-1)?.kind ?? 'balance';
    const addedLines = addedLineIds.map((id) => ({ ...buildEmptyLine(id), kind }));
    return [...addedLines, ...draftLines].map((line) => resolveLine(line, context));
  }, [addedLineIds, draftLines, context]);
  return useMemo(
    () =>
      uneditedLines.map((line) => {
        const lineEdits = editsByLineId[line.id];
        return lineEdits ? resolveLine(line.source, context, lineEdits) : line;
      }),
    [uneditedLines, editsByLineId, context],
  );
}
