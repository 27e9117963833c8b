export type { ColorName, Tone } from './colors';
export { createStyles } from './createStyles';
export { useAppFonts } from './fonts';
export { motion, radii, sizes, spacing } from './metrics';
export { toastAppearance } from './toastAppearance';
export { interTypeface, MAX_FONT_SCALE, selectTypeface } from './typography';
export type { FontWeight, TextVariant } from './typography';
export { useTheme } from './useTheme';
export { useWindowTopInset, WindowInsetProvider } from './windowInset';
