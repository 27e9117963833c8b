import { hasRightToLeftText } from '@/shared/lib/bidi';

import type { FontName } from './fonts';

export type FontWeight = 'regular' | 'semibold' | 'bold';

const interFonts: Record<FontWeight, FontName> = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

// Rubik is drawn about one weight heavier than Inter.
const rubikFonts: Record<FontWeight, FontName> = {
  regular: 'Rubik_400Regular',
  semibold: 'Rubik_500Medium',
  bold: 'Rubik_600SemiBold',
};

export const MAX_FONT_SCALE = 2;

function createTypeface(fonts: Record<FontWeight, FontName>, letterSpacing: number) {
  const typography = {
    display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 50, letterSpacing },
    total: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38, letterSpacing },
    title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing },
    section: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24, letterSpacing },
    row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
    control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
    secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
  };
  return { fonts, typography };
}

export type Typeface = ReturnType<typeof createTypeface>;
export type TextVariant = keyof Typeface['typography'];

export const interTypeface = createTypeface(interFonts, -0.4);
// Letter spacing breaks the joins between Arabic letters.
export const rubikTypeface = createTypeface(rubikFonts, 0);

/** Inter has no Arabic or Hebrew glyphs, so such `text` uses Rubik in every app language. */
export function selectTypeface(text: string, defaultTypeface: Typeface): Typeface {
  return hasRightToLeftText(text) ? rubikTypeface : defaultTypeface;
}
