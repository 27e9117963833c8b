import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, selectTypeface, spacing, useTheme } from '@/shared/theme';

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  /** For amounts, phone numbers, codes and email addresses. */
  isLeftToRight?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no box of its own. It fills the row that contains it. */
export function TextInput({ isLeftToRight, style, ...inputProps }: TextInputProps) {
  const theme = useTheme();
  // A line height would move the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = selectTypeface(inputProps.value ?? '', theme).typography.body;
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
    paddingVertical: spacing.sm,
    // The enclosing box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  leftToRight: { writingDirection: 'ltr' },
});
