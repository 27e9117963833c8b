const EVENLY_SHARED_PERCENTAGE = 76;

/** Makes cells with short labels equally wide, while leaving room in the row for a longer one. */
export function getMinCellWidth(cellCount: number): `${number}%` {
  return `${EVENLY_SHARED_PERCENTAGE / cellCount}%`;
}
