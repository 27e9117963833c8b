import { TONES } from '../colors';
import { themes } from '../themes';

const AA_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['page', 'pageTop', 'card', 'selectedSegment', 'neutralTint'].flatMap((background) => [
    ['text', background],
    ['textSecondary', background],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, 'page'],
    [tone, 'card'],
    [tone, 'selectedSegment'],
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['onBrand', tone],
  ]),
  ['onTotalCard', 'totalCard'],
  ['text', 'chatBubble'],
  ['info', 'chatBubble'],
];

describe.each(['light', 'dark'])('%s theme', (appearance) => {
  const { colors, avatarColors } = themes[appearance].ltr;

  test('text has AA contrast on each of its backgrounds', () => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, background]) => getContrast(colors[text], colors[background]) < AA_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  test('avatar initials have AA contrast', () => {
    const failingPairs = avatarColors.filter(
      ({ text, background }) => getContrast(text, background) < AA_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});
