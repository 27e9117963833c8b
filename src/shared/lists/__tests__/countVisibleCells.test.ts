import { countVisibleCells } from '../countVisibleCells';

function buildSections(...rowCounts: number[]) {
  return rowCounts.map((rowCount) => ({ data: Array(rowCount).fill(null) }));
}

test('a partly visible row is counted', () => {
  expect(countVisibleCells(buildSections(10), 42 + 68 + 1)).toBe(3);
});

test("each section's header takes height, and its footer none", () => {
  expect(countVisibleCells(buildSections(1, 1, 1), 2 * (42 + 68))).toBe(5);
});

test('a short list is counted whole', () => {
  expect(countVisibleCells(buildSections(2, 1), 1_000)).toBe(7);
});
