import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';

import { createStyles, useTheme } from '@/shared/theme';
import { FieldFrame } from '@/shared/ui';

import { CODE_LENGTH, extractCodeDigits } from '../model/code';

/** Six cells of a larger text would not fit a 320-point screen. */
const MAX_CELL_FONT_SCALE = 1.5;

export type CodeInputHandle = OtpTextInput;

interface CodeInputProps {
  error?: string;
  onChange: (code: string) => void;
  ref: Ref<CodeInputHandle>;
}

export function CodeInput({ error, onChange, ref }: CodeInputProps) {
  const { t } = useTranslation('auth');
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <FieldFrame isLabelHidden label={t('code.label')} error={error}>
      <OtpTextInput
        ref={ref}
        autoFocus
        selectTextOnFocus
        accessibilityLabel={t('code.label')}
        inputCount={CODE_LENGTH}
        // The library's limit of one character would truncate a pasted code.
        maxLength={undefined}
        sanitizeText={extractCodeDigits}
        handleTextChange={onChange}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        tintColor={error ? colors.error : colors.brand}
        offTintColor={error ? colors.error : colors.border}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, isRtl, radii, spacing, typography }) => ({
  // A code reads left to right in every language.
  cells: { flexDirection: isRtl ? 'row-reverse' : 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.input,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    fontWeight: 'normal',
  },
}));
