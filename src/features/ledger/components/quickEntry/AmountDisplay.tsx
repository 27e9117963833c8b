import type { PropsWithChildren } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { findRoundedAmount, parseAmount } from '@/shared/lib/amountParser';
import { isolateLeftToRight } from '@/shared/lib/bidi';
import { getCurrencySymbol } from '@/shared/lib/currencies';
import { addCurrencySymbol, type MinorUnits } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import { spacing, type Tone } from '@/shared/theme';
import { NumericText, RoundingOffer, Text, useIsShortWindow } from '@/shared/ui';

import {
  computeResultText,
  formatExpression,
  hasOperator,
  type Expression,
} from '../../model/calculator';
import type { EntryFormInput, EntryFormOutput } from '../../model/entryForm';

interface AmountDisplayProps extends PropsWithChildren {
  tone: Tone;
  expression: Expression;
  control: Control<EntryFormInput, unknown, EntryFormOutput>;
  onRound: (amount: MinorUnits) => void;
}

/** The amount that will be saved, under its calculation. */
export function AmountDisplay({
  tone,
  expression,
  control,
  onRound,
  children,
}: AmountDisplayProps) {
  const { t } = useTranslation(['common', 'ledger']);
  const { currency } = useBusiness();
  const symbol = getCurrencySymbol(currency, useLanguage());
  const isShortWindow = useIsShortWindow();
  const error = useFormState({ control }).errors.amount?.message;
  const resultText = computeResultText(expression, currency);
  const result = parseAmount(resultText, currency);
  const isCalculation = hasOperator(expression);
  const canRound = findRoundedAmount(resultText, currency) !== null;

  function getErrorMessage(): string | undefined {
    if (canRound) return t('ledger:quickEntry.twoDecimals');
    // More typing cannot fix these two errors, so they are shown before Save is pressed.
    const isUnfixable = result.error === 'ambiguous' || result.error === 'too_large';
    return isUnfixable ? t(`amountErrors.${result.error}`) : error;
  }

  function formatResult(): string {
    if (!isCalculation) return addCurrencySymbol(formatExpression(expression || '0'), symbol);
    const hasResult = result.amount !== null || canRound;
    return hasResult ? addCurrencySymbol(formatExpression(resultText), symbol) : '—';
  }

  const errorMessage = getErrorMessage();
  return (
    <View style={isShortWindow && styles.compact}>
      <View
        accessible
        aria-live="polite"
        testID="entry-amount"
        style={!isShortWindow && styles.amount}
      >
        {isCalculation && (
          <Text variant="label" color="textSecondary" align="center">
            {isolateLeftToRight(formatExpression(expression))}
          </Text>
        )}
        <NumericText
          variant={isCalculation || isShortWindow ? 'total' : 'display'}
          color={expression === '' ? 'textSecondary' : tone}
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
      {canRound ? (
        <RoundingOffer amountText={resultText} currency={currency} onAccept={onRound} />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as a calculation and its result, so that the sheet does not move when one starts.
  amount: { minHeight: 56, justifyContent: 'center' },
  compact: { marginVertical: -spacing.xxs },
});
