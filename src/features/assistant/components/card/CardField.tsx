import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Draft } from '@/features/drafts';
import { getMaxEntryDate } from '@/features/entries';
import { useBusiness, useToday } from '@/shared/session';
import {
  AmountField,
  DateField,
  FieldFrame,
  FormField,
  FormTextField,
  SegmentedControl,
} from '@/shared/ui';

import { CustomerField } from './CustomerField';
import type { CardForm } from '../../hooks/useCardForm';
import { CARD_TYPES, findEmptyRequiredField, type CardFieldName } from '../../model/cardForm';

const LABEL_KEYS = {
  customerId: 'common:customer',
  type: 'card.type',
  amount: 'common:amount',
  bank: 'common:bank',
  number: 'common:chequeNumber',
  dueDate: 'common:dueDate',
  occurredOn: 'common:date',
  note: 'common:note',
} as const;

interface CardFieldProps {
  name: CardFieldName;
  form: CardForm;
  draft: Draft;
  isLabelHidden?: boolean;
}

/** One field of a card. While a required one is empty, it asks for its value. */
export function CardField({ name, form, draft, isLabelHidden }: CardFieldProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { currency } = useBusiness();
  const today = useToday();
  const { control } = form;
  const isEmpty = !useWatch({ control, name });
  const label = t(LABEL_KEYS[name]);
  const frame = { label, isLabelHidden, warning: isEmpty ? getMissingMessage() : undefined };
  const props = { ...frame, placeholder: isLabelHidden ? label : undefined };

  function getMissingMessage(): string | undefined {
    if (name === 'note' || name === 'occurredOn') return undefined;
    const isSpokenField = name === 'customerId' || name === 'type' || name === 'amount';
    return draft.rawKind === 'voice' && isSpokenField ? t(`unheard.${name}`) : t(`missing.${name}`);
  }

  /** `setFocus` ignores a field that has no text input. */
  function focusNextField() {
    const nextName = findEmptyRequiredField(form.getValues());
    if (nextName) form.setFocus(nextName);
  }

  switch (name) {
    case 'customerId':
      return <CustomerField {...frame} form={form} draft={draft} onSelected={focusNextField} />;
    case 'type':
      return (
        <FormField
          control={control}
          name={name}
          render={({ value, onChange }) => (
            <FieldFrame {...frame}>
              <SegmentedControl
                accessibilityLabel={label}
                options={CARD_TYPES.map((type) => ({
                  value: type,
                  label: t(`common:${type}`),
                  tone: type,
                }))}
                value={value}
                onChange={(type) => {
                  onChange(type);
                  focusNextField();
                }}
              />
            </FieldFrame>
          )}
        />
      );
    case 'amount':
      return (
        <FormField
          control={control}
          name={name}
          render={(field) => <AmountField {...field} {...props} currency={currency} />}
        />
      );
    case 'dueDate':
    case 'occurredOn':
      return (
        <FormField
          control={control}
          name={name}
          render={(field) => (
            <DateField
              {...field}
              {...props}
              today={today}
              maximumDate={name === 'occurredOn' ? getMaxEntryDate(today) : undefined}
            />
          )}
        />
      );
    case 'bank':
      return <FormTextField {...props} control={control} name={name} autoCapitalize="words" />;
    case 'number':
      return <FormTextField {...props} control={control} name={name} inputMode="numeric" />;
    case 'note':
      return (
        <FormTextField {...props} control={control} name={name} hint={t('common:noteVisibility')} />
      );
  }
}
