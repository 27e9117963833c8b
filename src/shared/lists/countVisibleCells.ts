import { sizes } from '@/shared/theme';

/** In points, at the default text size. */
const SECTION_HEADER_HEIGHT = 42;

/**
 * Returns how many of a SectionList's cells can start within `height`. Each section has a cell for
 * its header, one for each row, and an empty one for its footer.
 */
export function countVisibleCells(sections: { data: unknown[] }[], height: number): number {
  const cellHeights = sections.flatMap(({ data }) => [
    SECTION_HEADER_HEIGHT,
    ...data.map(() => sizes.row),
    0,
  ]);
  let cellCount = 0;
  let offset = 0;
  for (const cellHeight of cellHeights) {
    if (offset >= height) break;
    cellCount += 1;
    offset += cellHeight;
  }
  return cellCount;
}
