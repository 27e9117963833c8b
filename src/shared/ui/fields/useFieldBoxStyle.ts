import { use } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '@/shared/theme';

import { SurfaceContext } from '../layout/SurfaceContext';

interface FieldState {
  isFocused?: boolean;
  hasWarning?: boolean;
  hasError?: boolean;
}

export function useFieldBoxStyle({
  isFocused,
  hasWarning,
  hasError,
}: FieldState): StyleProp<ViewStyle> {
  const styles = useStyles();
  const surface = use(SurfaceContext);

  return [
    styles.box,
    styles[surface],
    isFocused && styles.focused,
    hasWarning && styles.warning,
    hasError && styles.error,
  ];
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  page: { borderColor: colors.border, backgroundColor: colors.card },
  card: { borderColor: colors.neutralTint, backgroundColor: colors.neutralTint },
  focused: { borderColor: colors.brand },
  warning: { borderColor: colors.warning },
  error: { borderColor: colors.error },
}));
