import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, type PickerFieldProps } from './PickerField';
import type { SelectOption } from '../sheets/OptionList';
import { PickerSheet } from '../sheets/PickerSheet';

interface SelectFieldProps<Value extends string> extends PickerFieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const { t } = useTranslation('ui');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        placeholder={t('choose')}
        {...field}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        title={field.label}
        options={options}
        value={value}
        isVisible={isOpen}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
