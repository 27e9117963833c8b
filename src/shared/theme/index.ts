export type { ColorName, Tone } from './colors';
export { createStyles } from './createStyles';
export { useAppFonts } from './fonts';
export { motion, radii, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { toastAppearance } from './toastAppearance';
export { interTypeface, MAX_FONT_SCALE, selectTypeface } from './typography';
export type { FontWeight, TextVariant } from './typography';
export { useWindowTopInset, WindowInsetProvider } from './windowInset';
