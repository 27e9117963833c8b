import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/ui';

import { CardAmountField } from './CardAmountField';
import { CardDateField } from './CardDateField';
import { CategoryField } from './CategoryField';
import { ChequeField } from './ChequeField';
import { CustomerField } from './CustomerField';
import { TypeField } from './TypeField';
import type { CardFieldProps } from './types';
import { findEmptyRequiredField, type CardFieldName } from '../../../model/cardForm';
import { listChoices } from '../../../model/choices';

const LABEL_KEYS = {
  customerId: 'common:customer',
  type: 'card.type',
  category: 'card.category',
  amount: 'common:amount',
  chequeId: 'common:cheque',
  bank: 'common:bank',
  number: 'common:chequeNumber',
  dueDate: 'common:dueDate',
  occurredOn: 'common:date',
  note: 'common:note',
} as const;

interface NamedCardFieldProps extends Pick<CardFieldProps, 'form' | 'draft' | 'isLabelHidden'> {
  name: CardFieldName;
}

/** One field of a card. While a required one is empty, it asks for its value. */
export function CardField({ name, form, draft, isLabelHidden }: NamedCardFieldProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { control } = form;
  const isEmpty = !useWatch({ control, name });
  const hasAmountChoices = listChoices(draft, 'amount').length > 0;
  const label = t(LABEL_KEYS[name]);
  const frame = { label, isLabelHidden, warning: isEmpty ? getMissingMessage() : undefined };
  const props = { ...frame, form, draft };
  const textProps = { ...frame, control, placeholder: isLabelHidden ? label : undefined };

  function getMissingMessage(): string | undefined {
    if (name === 'note' || name === 'category') return undefined;
    if (name === 'amount' && hasAmountChoices) return t('missing.amountChoice');
    const isSpokenField = name === 'customerId' || name === 'type' || name === 'amount';
    return draft.rawKind === 'voice' && isSpokenField ? t(`unheard.${name}`) : t(`missing.${name}`);
  }

  /** `setFocus` ignores a field that has no text input. The keyboard would cover any choices. */
  function focusNextField() {
    const nextName = findEmptyRequiredField(form.getValues());
    if (nextName && !(nextName === 'amount' && hasAmountChoices)) form.setFocus(nextName);
  }

  switch (name) {
    case 'customerId':
      return <CustomerField {...props} onSelected={focusNextField} />;
    case 'type':
      return <TypeField {...props} onSelected={focusNextField} />;
    case 'category':
      return <CategoryField {...props} />;
    case 'amount':
      return <CardAmountField {...props} />;
    case 'chequeId':
      return <ChequeField {...frame} form={form} />;
    case 'dueDate':
    case 'occurredOn':
      return <CardDateField {...props} name={name} />;
    case 'bank':
      return <FormTextField {...textProps} name={name} autoCapitalize="words" />;
    case 'number':
      return <FormTextField {...textProps} name={name} inputMode="numeric" />;
    case 'note':
      return <FormTextField {...textProps} name={name} hint={t('common:noteVisibility')} />;
  }
}
