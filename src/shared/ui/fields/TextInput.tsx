import type { Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, selectTypeface, useTheme } from '@/shared/theme';

const VERTICAL_PADDING = 10;

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  /** For amounts, phone numbers, codes and email addresses. */
  isLeftToRight?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no box of its own. It fills the row that contains it. */
export function TextInput({ isLeftToRight, style, ...inputProps }: TextInputProps) {
  const theme = useTheme();
  const { typography } = selectTypeface(inputProps.value ?? '', theme);
  const { fontFamily, fontSize, lineHeight } = typography.body;
  // iOS centres a single line in the input's height, and a line height would move it off centre.
  const lineStyle =
    Platform.OS === 'ios' && !inputProps.multiline
      ? { minHeight: lineHeight + 2 * VERTICAL_PADDING }
      : { lineHeight };
  // Unlike Text, an input's `textAlign` is not swapped in a right-to-left layout.
  const textAlign = theme.isRtl && !isLeftToRight ? 'right' : 'left';

  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.brand}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, textAlign, color: theme.colors.text },
        lineStyle,
        isLeftToRight && styles.leftToRight,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: VERTICAL_PADDING,
    // The enclosing box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Android ignores `writingDirection`, and lays digits out in the direction of their view.
  leftToRight: Platform.OS === 'android' ? { direction: 'ltr' } : { writingDirection: 'ltr' },
});
