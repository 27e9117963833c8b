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
  const uneditedLines = useMemo(
    () =>
      [...addedLineIds.map(buildEmptyLine), ...draftLines].map((line) =>
        resolveLine(line, context),
      ),
    [addedLineIds, draftLines, context],
  );
  return useMemo(
    () =>
      uneditedLines.map((line) => {
        const lineEdits = editsByLineId[line.id];
        return lineEdits ? resolveLine(line.source, context, lineEdits) : line;
      }),
    [uneditedLines, editsByLineId, context],
  );
}
