import type { CountryCode } from '@/shared/lib/phone';

import { CountryPicker } from './CountryPicker';
import { TextField, type TextFieldProps } from './TextField';

export interface PhoneValue {
  country: CountryCode;
  /** The number as typed, for `parsePhone`. */
  text: string;
}

interface PhoneFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: PhoneValue;
  onChange: (value: PhoneValue) => void;
}

export function PhoneField({ value, onChange, ...textFieldProps }: PhoneFieldProps) {
  return (
    <TextField
      isLeftToRight
      inputMode="tel"
      autoComplete="off"
      {...textFieldProps}
      value={value.text}
      onChange={(text) => onChange({ ...value, text })}
      leading={
        <CountryPicker
          value={value.country}
          onChange={(country) => onChange({ ...value, country })}
        />
      }
    />
  );
}
