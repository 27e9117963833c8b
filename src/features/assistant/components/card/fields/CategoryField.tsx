import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  PAYMENT_METHODS,
  type EntryCategory,
  type PaymentMethod,
} from '@/shared/lib/entryCategories';
import { Chip, FieldFrame, Row } from '@/shared/ui';

import type { CardFieldProps } from './types';
import { EDIT_OPTIONS } from '../../../hooks/useCardForm';
import { useDescribeType } from '../../../hooks/useDescribeType';
import { ADJUSTMENTS } from '../../../model/cardTypes';

/** A payment's method, or the adjustment that it is instead. A second tap clears either. */
export function CategoryField({ form, draft, ...frame }: CardFieldProps) {
  const { t } = useTranslation('entries');
  const describeType = useDescribeType();
  const [selectedCategory, selectedMethod] = useWatch({
    control: form.control,
    name: ['category', 'paymentMethod'],
  });
  const categories = new Set<EntryCategory>(ADJUSTMENTS);
  if (draft.parsed.category) categories.add(draft.parsed.category);

  function setValues(category: EntryCategory | null, method: PaymentMethod | null) {
    form.setValue('category', category, EDIT_OPTIONS);
    form.setValue('paymentMethod', method, EDIT_OPTIONS);
  }

  return (
    <FieldFrame {...frame}>
      <Row isWrapping role="radiogroup" accessibilityLabel={frame.label}>
        {PAYMENT_METHODS.map((method) => (
          <Chip
            key={method}
            label={t(`paymentMethods.${method}`)}
            isSelected={method === selectedMethod}
            onPress={() => setValues(null, method === selectedMethod ? null : method)}
          />
        ))}
        {[...categories].map((category) => (
          <Chip
            key={category}
            label={describeType('payment', category).label}
            isSelected={category === selectedCategory}
            onPress={() => setValues(category === selectedCategory ? null : category, null)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
