/** In points: less than the content width of a card on a 320-point screen. */
const EVENLY_SHARED_WIDTH = 220;

/** Makes cells with short labels equally wide, while leaving room in the row for a longer one. */
export function getMinCellWidth(cellCount: number): number {
  return EVENLY_SHARED_WIDTH / cellCount;
}
