import { StyleSheet } from 'react-native';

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

interface TypefaceOptions {
  letterSpacing: number;
  /** In em. Native text is clipped at its line box. */
  minLineHeight: number;
}

function createTypeface(
  fonts: Record<FontWeight, FontName>,
  { letterSpacing, minLineHeight }: TypefaceOptions,
) {
  const createStyle = (weight: FontWeight, fontSize: number, lineHeight: number) => ({
    fontFamily: fonts[weight],
    fontSize,
    lineHeight: Math.max(lineHeight, Math.ceil(fontSize * minLineHeight)),
  });
  const typography = StyleSheet.create({
    display: { ...createStyle('bold', 40, 50), letterSpacing },
    total: { ...createStyle('bold', 30, 38), letterSpacing },
    title: { ...createStyle('bold', 22, 28), letterSpacing },
    section: { ...createStyle('bold', 19, 24), letterSpacing },
    row: createStyle('semibold', 16, 22),
    body: createStyle('regular', 16, 24),
    control: createStyle('semibold', 14, 20),
    label: createStyle('semibold', 13, 18),
    secondary: createStyle('regular', 13, 18),
    tag: createStyle('semibold', 12, 16),
    caption: createStyle('semibold', 11, 16),
  });
  return { fonts, typography };
}

export type Typeface = ReturnType<typeof createTypeface>;
export type TextVariant = keyof Typeface['typography'];

export const interTypeface = createTypeface(interFonts, {
  letterSpacing: -0.4,
  minLineHeight: 1.25,
});
// Letter spacing breaks the joins between Arabic letters. The dots of a final ي descend 0.42 em.
export const rubikTypeface = createTypeface(rubikFonts, { letterSpacing: 0, minLineHeight: 1.55 });

/** Inter has no Arabic or Hebrew glyphs, so such `text` uses Rubik in every app language. */
export function selectTypeface(text: string, defaultTypeface: Typeface): Typeface {
  return hasRightToLeftText(text) ? rubikTypeface : defaultTypeface;
}
