import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBusiness } from '@/shared/session';
import { PhotoFieldNotice } from '@/features/media';
import { Avatar, Banner, Button, FormField, SegmentedControl, Sheet } from '@/shared/ui';

import { AmountDisplay } from './AmountDisplay';
import { BalancePreview } from './BalancePreview';
import { EntryDetailFields } from './EntryDetailFields';
import { Keypad } from './Keypad';
import { useBalanceDescription } from '../../hooks/useBalanceDescription';
import { useEntryForm, type EntryFormOptions } from '../../hooks/useEntryForm';
import {
  applyKey,
  createResultExpression,
  evaluateExpression,
  type CalculatorKey,
  type Expression,
} from '../../model/calculator';
import { ENTRY_TYPES } from '../../model/entryForm';

export function QuickEntrySheet(options: EntryFormOptions) {
  const { customer } = options;
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useNavigation();
  const { currency } = useBusiness();
  const balanceDescription = useBalanceDescription(customer.balance);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { form, isSaved, photoField, submitForm } = useEntryForm(options);
  const { clearErrors, getValues, setValue } = form;
  const { errors } = form.formState;
  const [type, expression] = useWatch({ control: form.control, name: ['type', 'amount'] });

  // Both are stable, so that a key press does not render the 16 keys again.
  const setExpression = useCallback(
    (value: Expression) => {
      setValue('amount', value, { shouldDirty: true });
      clearErrors('amount');
    },
    [clearErrors, setValue],
  );
  const handlePressKey = useCallback(
    (key: CalculatorKey) => setExpression(applyKey(getValues('amount'), key, currency)),
    [currency, getValues, setExpression],
  );

  return (
    <Sheet
      title={customer.name}
      subtitle={balanceDescription}
      leading={<Avatar name={customer.name} />}
      onClose={navigation.goBack}
      footer={
        <>
          {errors.root?.message && <Banner tone="error" message={errors.root.message} />}
          {!isKeyboardVisible && <Keypad onPressKey={handlePressKey} />}
          <Button tone={type} label={t(`quickEntry.save.${type}`)} onPress={submitForm} />
        </>
      }
    >
      <FormField
        control={form.control}
        name="type"
        render={(field) => (
          <SegmentedControl
            {...field}
            accessibilityLabel={t('quickEntry.type')}
            options={ENTRY_TYPES.map((value) => ({
              value,
              tone: value,
              label: t(`common:${value}`),
            }))}
          />
        )}
      />
      <AmountDisplay
        tone={type}
        onRound={(amount) => setExpression(createResultExpression(amount))}
        expression={expression}
        error={errors.amount?.message}
      >
        <BalancePreview
          customer={customer}
          type={type}
          // While the sheet closes, the customer's balance already counts the entry.
          amount={isSaved ? null : evaluateExpression(expression, currency).amount}
          onPayInFull={() => setExpression(createResultExpression(customer.balance))}
        />
      </AmountDisplay>
      <EntryDetailFields control={form.control} photoField={photoField} />
      <PhotoFieldNotice field={photoField} />
    </Sheet>
  );
}
