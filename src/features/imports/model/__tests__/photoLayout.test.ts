import { computePhotoLayout } from '../photoLayout';

const viewport = { width: 348, height: 200 };
const topBox = { x: 0.1, y: 0, width: 0.5, height: 0.05 };
const lowerBox = { ...topBox, y: 0.7 };

function computeLayout(selectedBox: typeof topBox) {
  return computePhotoLayout(viewport, 0.75, [topBox, lowerBox], selectedBox);
}

test('the writing fills the width between the margins', () => {
  expect(computeLayout(topBox).page.width * topBox.width).toBeCloseTo(300);
});

test('the selected line is centred', () => {
  const { page, marker } = computeLayout(lowerBox);

  expect(page.offsetX + marker.offsetX).toBeCloseTo(0);
  expect(page.offsetY + marker.offsetY).toBeCloseTo(0);
});

test('the page leaves no gap above its first line', () => {
  const { page } = computeLayout(topBox);

  expect(page.offsetY - page.height / 2).toBeCloseTo(-viewport.height / 2);
});
