import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  createStyles,
  MAX_FONT_SCALE,
  selectTypeface,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/shared/theme';

import { resolveTextAlign, type TextAlignment } from './textAlign';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: TextAlignment;
  isStruckThrough?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  isStruckThrough = false,
  style,
  children,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const colorStyles = useColorStyles();
  const strings = [children].flat().filter((child) => typeof child === 'string');
  const { fonts, typography } = selectTypeface(strings.join(''), theme);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        colorStyles[color],
        alignmentStyles[resolveTextAlign(align, theme.isRtl)],
        weight && { fontFamily: fonts[weight] },
        isStruckThrough && { textDecorationLine: 'line-through' },
        style,
      ]}
    >
      {children}
    </NativeText>
  );
}

const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const alignmentStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
