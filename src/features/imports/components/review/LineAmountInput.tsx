import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, MAX_FONT_SCALE } from '@/shared/theme';
import { TextInput } from '@/shared/ui';

/** In points, at a font scale of 1. An input does not grow with its text by itself. */
const CHARACTER_WIDTH = 9.6;
const MIN_CHARACTER_COUNT = 6;
const HORIZONTAL_INSET = 24;

interface LineAmountInputProps {
  accessibilityLabel: string;
  value: string;
  isFlagged: boolean;
  onChange: (text: string) => void;
  onFocus: () => void;
}

export function LineAmountInput({ isFlagged, onChange, ...inputProps }: LineAmountInputProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterCount = Math.max(inputProps.value.length, MIN_CHARACTER_COUNT);
  const width = characterCount * CHARACTER_WIDTH * fontScale + HORIZONTAL_INSET;

  return (
    <View style={[styles.box, isFlagged && styles.flagged, { width }]}>
      <TextInput
        {...inputProps}
        isLeftToRight
        selectTextOnFocus
        inputMode="decimal"
        returnKeyType="done"
        autoComplete="off"
        placeholder={t('amount')}
        onChangeText={onChange}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.neutralTint,
    backgroundColor: colors.neutralTint,
  },
  flagged: { borderColor: colors.warning },
  input: {
    paddingVertical: spacing.xs,
    fontFamily: typography.row.fontFamily,
    textAlign: 'center',
  },
}));
