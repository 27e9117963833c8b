import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Row } from '@/shared/ui';

import { KeypadKey } from './KeypadKey';
import type { CalculatorKey } from '../../model/calculator';

const KEY_ROWS: CalculatorKey[][] = [
  ['1', '2', '3', '×'],
  ['4', '5', '6', '−'],
  ['7', '8', '9', '+'],
  ['.', '0', 'backspace', '='],
];

interface KeypadProps {
  onPressKey: (key: CalculatorKey) => void;
}

export const Keypad = memo(function Keypad({ onPressKey }: KeypadProps) {
  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} isLeftToRight align="stretch">
          {keys.map((key) => (
            <KeypadKey key={key} value={key} onPress={onPressKey} />
          ))}
        </Row>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: spacing.xs, marginBottom: spacing.xxs },
});
