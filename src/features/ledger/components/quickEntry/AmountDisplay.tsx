import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '@/shared/lib/bidi';
import { formatMoney, getCurrencyPrefix } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import { NumericText, Text } from '@/shared/ui';

import {
  evaluateExpression,
  formatExpression,
  hasOperator,
  type Expression,
} from '../../model/calculator';
import type { EntryType } from '../../model/entryForm';

interface AmountDisplayProps extends PropsWithChildren {
  type: EntryType;
  expression: Expression;
  error?: string;
}

/** The amount that will be saved, under its calculation. */
export function AmountDisplay({ type, expression, error, children }: AmountDisplayProps) {
  const { t } = useTranslation('common');
  const { currency } = useBusiness();
  const result = evaluateExpression(expression);
  const isCalculation = hasOperator(expression);
  // More typing cannot fix these two errors, so they are shown before Save is pressed.
  const isUnfixable = result.error === 'ambiguous' || result.error === 'too_large';
  const errorMessage = isUnfixable ? t(`amountErrors.${result.error}`) : error;

  function formatResult(): string {
    if (!isCalculation) return getCurrencyPrefix(currency) + formatExpression(expression || '0');
    return result.amount === null ? '—' : formatMoney(result.amount, currency);
  }

  return (
    <View>
      <View accessible aria-live="polite" testID="entry-amount" style={styles.amount}>
        {isCalculation && (
          <Text variant="label" color="textSecondary" align="center">
            {isolateLeftToRight(formatExpression(expression))}
          </Text>
        )}
        <NumericText
          variant={isCalculation ? 'total' : 'display'}
          color={expression === '' ? 'textSecondary' : type}
          align="center"
        >
          {formatResult()}
        </NumericText>
      </View>
      {errorMessage && (
        <Text role="alert" variant="label" color="error" align="center">
          {errorMessage}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as a calculation and its result, so that the sheet does not move when one starts.
  amount: { minHeight: 56, justifyContent: 'center' },
});
