import { darkAvatarColors, darkColors, lightAvatarColors, lightColors } from './colors';
import { darkShadows, lightShadows, motion, radii, sizes, spacing } from './metrics';
import { interTypeface, rubikTypeface } from './typography';

function createTheme({ isDark, isRtl }: { isDark: boolean; isRtl: boolean }) {
  return {
    isDark,
    isRtl,
    colors: isDark ? darkColors : lightColors,
    avatarColors: isDark ? darkAvatarColors : lightAvatarColors,
    shadows: isDark ? darkShadows : lightShadows,
    ...(isRtl ? rubikTypeface : interTypeface),
    spacing,
    radii,
    sizes,
    motion,
  };
}

export type Theme = ReturnType<typeof createTheme>;

/** Built once, so that a theme's identity can key the style caches. */
export const themes = {
  light: {
    ltr: createTheme({ isDark: false, isRtl: false }),
    rtl: createTheme({ isDark: false, isRtl: true }),
  },
  dark: {
    ltr: createTheme({ isDark: true, isRtl: false }),
    rtl: createTheme({ isDark: true, isRtl: true }),
  },
};
