import { useState } from 'react';

import type { IconName } from '../display/Icon';
import { SettingsRow } from '../layout/SettingsRow';
import type { SelectOption } from '../sheets/OptionList';
import { PickerSheet } from '../sheets/PickerSheet';

interface PickerRowProps<Value extends string> {
  icon?: IconName;
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  /** Decides whether a press opens the picker. */
  guardOpening?: (openPicker: () => void) => void;
}

export function PickerRow<Value extends string>({
  options,
  value,
  onChange,
  guardOpening = (openPicker) => openPicker(),
  ...rowProps
}: PickerRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label ?? value}
        onPress={() => guardOpening(() => setIsOpen(true))}
      />
      <PickerSheet
        isVisible={isOpen}
        title={rowProps.label}
        options={options}
        value={value}
        onSelect={(selected) => selected !== value && onChange(selected)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
