import type { DraftLine } from './reviewLine';

export type LineBox = NonNullable<DraftLine['box']>;

export interface Size {
  width: number;
  height: number;
}

/** A size, and the offset of its centre from its parent's. Offsets are never mirrored. */
export interface CenteredFrame extends Size {
  offsetX: number;
  offsetY: number;
}

const TEXT_MARGIN = 24;
const MARKER_PADDING = { x: 10, y: 5 };
const MAX_ZOOM = 2.5;

function clampOffset(offset: number, length: number, viewportLength: number): number {
  const maxOffset = Math.max(length - viewportLength, 0) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Zooms until the writing fills the viewport's width, and centres `selectedBox` vertically. */
export function computePhotoLayout(
  viewport: Size,
  aspectRatio: number,
  boxes: LineBox[],
  selectedBox: LineBox,
): { page: CenteredFrame; marker: CenteredFrame } {
  const minX = Math.min(...boxes.map((box) => box.x));
  const maxX = Math.max(...boxes.map((box) => box.x + box.width));
  const fittedWidth = (viewport.width - 2 * TEXT_MARGIN) / (maxX - minX);
  const width = Math.min(Math.max(fittedWidth, viewport.width), viewport.width * MAX_ZOOM);
  const height = width / aspectRatio;
  const marker = {
    width: selectedBox.width * width + 2 * MARKER_PADDING.x,
    height: selectedBox.height * height + 2 * MARKER_PADDING.y,
    offsetX: (selectedBox.x + selectedBox.width / 2 - 0.5) * width,
    offsetY: (selectedBox.y + selectedBox.height / 2 - 0.5) * height,
  };
  const offsetX = clampOffset((0.5 - (minX + maxX) / 2) * width, width, viewport.width);
  const offsetY = clampOffset(-marker.offsetY, height, viewport.height);
  return { page: { width, height, offsetX, offsetY }, marker };
}
