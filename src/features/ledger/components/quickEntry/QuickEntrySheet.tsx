import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { FormStateSubscribe, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CustomerSelect } from '@/features/customers';
import { PhotoFieldNotice } from '@/features/media';
import { CATEGORY_APPEARANCES } from '@/shared/lib/categoryAppearances';
import { getBalanceChange, getCategoryName } from '@/shared/lib/entryCategories';
import type { MinorUnits } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import { Avatar, Banner, Button, SegmentedControl, Sheet, useIsShortWindow } from '@/shared/ui';

import { AmountDisplay } from './AmountDisplay';
import { BalancePreview } from './BalancePreview';
import { CategoryChips } from './CategoryChips';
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
import { createClassification, ENTRY_TYPES, type Classification } from '../../model/entryForm';

interface QuickEntrySheetProps extends EntryFormOptions {
  onChangeCustomer: (customerId: string) => void;
}

export const QuickEntrySheet = memo(function QuickEntrySheet({
  onChangeCustomer,
  ...options
}: QuickEntrySheetProps) {
  const { customer, baseBalance } = options;
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useNavigation();
  const { currency } = useBusiness();
  const balanceDescription = useBalanceDescription(customer.balance);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isShortWindow = useIsShortWindow();
  const { form, photoField, submitForm } = useEntryForm(options);
  const { clearErrors, control, getValues, setValue } = form;
  const [classification, expression] = useWatch({ control, name: ['classification', 'amount'] });
  const { type, category } = classification;
  const { tone } = CATEGORY_APPEARANCES[getCategoryName(classification)];
  const amount = evaluateExpression(expression, currency).amount ?? 0;
  const isCorrection = options.draft.original !== undefined;

  // These are stable, so that a key press does not render the 16 keys and the chips again.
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
  const setClassification = useCallback(
    (value: Classification) => setValue('classification', value),
    [setValue],
  );
  const setAmount = (value: MinorUnits) => setExpression(createResultExpression(value));

  const customerSelect = (
    <CustomerSelect
      isLabelHidden
      label={t('common:customer')}
      value={customer.id}
      onChange={onChangeCustomer}
    />
  );
  const header = isCorrection
    ? { title: t('quickEntry.correctTitle'), titleControl: isShortWindow ? customerSelect : null }
    : {
        title: customer.name,
        subtitle: balanceDescription,
        leading: <Avatar name={customer.name} />,
      };

  return (
    <Sheet
      {...header}
      onClose={navigation.goBack}
      footer={
        <>
          <FormStateSubscribe
            control={control}
            render={({ errors }) =>
              errors.root?.message && <Banner tone="error" message={errors.root.message} />
            }
          />
          {!isKeyboardVisible && <Keypad onPressKey={handlePressKey} />}
          <Button
            tone={tone}
            size={isShortWindow ? 'small' : 'large'}
            label={t(`quickEntry.save.${isCorrection ? 'correction' : category}`)}
            onPress={submitForm}
          />
        </>
      }
    >
      {isCorrection && !isShortWindow && customerSelect}
      <SegmentedControl
        accessibilityLabel={t('quickEntry.type')}
        options={ENTRY_TYPES.map((value) => ({ value, tone: value, label: t(`common:${value}`) }))}
        value={type}
        onChange={(value) => setClassification(createClassification(value))}
      />
      <AmountDisplay tone={tone} expression={expression} control={control} onRound={setAmount}>
        <BalancePreview
          customer={customer}
          classification={classification}
          baseBalance={baseBalance}
          newBalance={baseBalance + getBalanceChange({ ...classification, amount })}
          showsPendingCheques={type === 'debt' && !isCorrection}
          onFillAmount={setAmount}
        />
      </AmountDisplay>
      <CategoryChips {...classification} onChange={setClassification} />
      <EntryDetailFields
        control={control}
        photoField={isCorrection ? undefined : photoField}
        isNoteInternal={category === 'write_off'}
        canShowHint={!isShortWindow || isKeyboardVisible}
      />
      <PhotoFieldNotice field={photoField} />
    </Sheet>
  );
});
