import { useTranslation } from 'react-i18next';

import { createStyles } from '@/shared/theme';
import { Icon, PressableScale, Text } from '@/shared/ui';

import { hasOperator, type CalculatorKey } from '../../model/calculator';

interface KeypadKeyProps {
  value: CalculatorKey;
  onPress: (key: CalculatorKey) => void;
}

type KeyName = 'times' | 'minus' | 'plus' | 'equals' | 'decimalPoint' | 'backspace';

/** A digit is its own accessibility label. */
const KEY_NAMES: Partial<Record<CalculatorKey, KeyName>> = {
  '×': 'times',
  '−': 'minus',
  '+': 'plus',
  '=': 'equals',
  '.': 'decimalPoint',
  backspace: 'backspace',
};

export function KeypadKey({ value, onPress }: KeypadKeyProps) {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const keyName = KEY_NAMES[value];
  const isOperator = value === '=' || hasOperator(value);

  return (
    <PressableScale
      isRepeatable
      accessibilityLabel={keyName ? t(`keypad.${keyName}`) : value}
      onPress={() => onPress(value)}
      onLongPress={value === 'backspace' ? () => onPress('clear') : undefined}
      style={[styles.key, isOperator && styles.operator]}
    >
      {value === 'backspace' ? (
        <Icon name="backspace-outline" size={24} />
      ) : (
        <Text
          variant="title"
          weight="semibold"
          color={isOperator ? 'brand' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {value}
        </Text>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
  operator: { backgroundColor: colors.brandTint },
}));
