import { useWatch } from 'react-hook-form';

import type { EntryCategory } from '@/shared/lib/entryCategories';
import { FieldFrame, SegmentedControl } from '@/shared/ui';

import type { CardFieldProps } from './types';
import { EDIT_OPTIONS } from '../../../hooks/useCardForm';
import { useDescribeType } from '../../../hooks/useDescribeType';
import { ADJUSTMENTS, listSelectableTypes, type CardType } from '../../../model/cardTypes';
import { listChoices } from '../../../model/choices';

interface TypeFieldProps extends CardFieldProps {
  onSelected: () => void;
}

interface TypeOption {
  type: CardType;
  category: EntryCategory | null;
}

export function TypeField({ form, draft, onSelected, ...frame }: TypeFieldProps) {
  const describeType = useDescribeType();
  const [type, category] = useWatch({ control: form.control, name: ['type', 'category'] });
  const choices = listChoices(draft, 'type');
  const optionsByValue = new Map<string, TypeOption>();
  for (const value of listSelectableTypes(draft))
    optionsByValue.set(value, { type: value, category: null });
  for (const value of ADJUSTMENTS) {
    const isOffered = choices.some((choice) => choice.value === value);
    if (isOffered) optionsByValue.set(value, { type: 'payment', category: value });
  }
  const selectedValue = category && optionsByValue.has(category) ? category : type;

  function selectOption(value: string) {
    const option = optionsByValue.get(value);
    if (!option || value === selectedValue) return;
    form.setValue('type', option.type, EDIT_OPTIONS);
    form.setValue('category', option.category, EDIT_OPTIONS);
    form.setValue('paymentMethod', null, EDIT_OPTIONS);
    onSelected();
  }

  return (
    <FieldFrame {...frame}>
      <SegmentedControl
        accessibilityLabel={frame.label}
        options={[...optionsByValue].map(([value, option]) => ({
          value,
          ...describeType(option.type, option.category),
        }))}
        value={selectedValue}
        onChange={selectOption}
      />
    </FieldFrame>
  );
}
