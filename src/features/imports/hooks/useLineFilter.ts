import { useMemo, useState } from 'react';

import { getNameKey } from '@/shared/lib/customerSearch';
import { createSearchMatcher, normalizeSearchText } from '@/shared/lib/search';

import type { ReviewLine } from '../model/reviewLine';

interface Filter {
  kind: 'search' | 'flagged' | 'refused';
  query: string;
  /** Fixed when the filter is applied, so that a line does not vanish while it is corrected. */
  lineIds: Set<string>;
}

export type LineFilter = ReturnType<typeof useLineFilter>;

function getSearchKey({ name, source }: ReviewLine): string {
  return name === source.name ? getNameKey(source) : normalizeSearchText(name);
}

export function useLineFilter(lines: ReviewLine[]) {
  const [filter, setFilter] = useState<Filter | null>(null);
  const visibleLines = useMemo(
    () => (filter ? lines.filter((line) => filter.lineIds.has(line.id)) : lines),
    [lines, filter],
  );

  function showLines(kind: Filter['kind'], shownLines: ReviewLine[], query = '') {
    setFilter({ kind, query, lineIds: new Set(shownLines.map((line) => line.id)) });
  }

  function searchLines(query: string) {
    if (query === '') return setFilter(null);
    const isMatch = createSearchMatcher(query);
    const matchingLines = lines.filter((line) => isMatch(getSearchKey(line)));
    showLines('search', matchingLines, query);
  }

  const flaggedLines = useMemo(() => lines.filter((line) => line.reviewReason), [lines]);
  return {
    kind: filter?.kind ?? null,
    query: filter?.query ?? '',
    visibleLines,
    flaggedLineCount: flaggedLines.length,
    searchLines,
    showAllLines: () => setFilter(null),
    showFlaggedLines: () => showLines('flagged', flaggedLines),
    showRefusedLines: (refusedLines: ReviewLine[]) => showLines('refused', refusedLines),
  };
}
