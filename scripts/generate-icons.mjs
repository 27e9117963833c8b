// Rasterises the brand mark into the PNG files of assets/. Usage: node scripts/generate-icons.mjs
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const BRAND_COLOR = '#15803D';
const rootDirectory = path.dirname(import.meta.dirname);
const mark = JSON.parse(readFileSync(path.join(rootDirectory, 'src/shared/ui/brand/mark.json')));

// `size` is in pixels; `markSize` and `backgroundRadius` are percentages of it.
const ICONS = [
  { name: 'icon', size: 1024, markSize: 66, backgroundRadius: 0 },
  // Android may mask an adaptive icon to a circle that is 61% as wide as the image.
  { name: 'adaptive-icon', size: 1024, markSize: 44 },
  { name: 'adaptive-icon-monochrome', size: 1024, markSize: 44 },
  { name: 'notification-icon', size: 96, markSize: 92 },
  { name: 'splash-icon', size: 512, markSize: 64, backgroundRadius: 30 },
];

function buildSvg({ size, markSize, backgroundRadius }) {
  const margin = (100 - markSize) / 2;
  const backgroundColor = backgroundRadius === undefined ? 'none' : BRAND_COLOR;
  return `
    <svg id="icon" width="${size}" height="${size}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${backgroundRadius ?? 0}" fill="${backgroundColor}" />
      <svg x="${margin}" y="${margin}" width="${markSize}" height="${markSize}" viewBox="${mark.viewBox}">
        <path d="${mark.outline}${mark.ruledLines}" fill="white" fill-rule="evenodd" />
      </svg>
    </svg>`;
}

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setContent(buildSvg(icon));
  await page.locator('#icon').screenshot({
    path: path.join(rootDirectory, 'assets', `${icon.name}.png`),
    omitBackground: true,
  });
}
await browser.close();
