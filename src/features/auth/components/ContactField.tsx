import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneField, TextField } from '@/shared/ui';

import type { ContactInput } from '../model/contact';

interface ContactFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'label' | 'value' | 'onChange'
> {
  value: ContactInput;
  onChange: (value: ContactInput) => void;
}

/** Takes an email address or a phone number, according to `value.channel`. */
export function ContactField({ value, onChange, ...fieldProps }: ContactFieldProps) {
  const { t } = useTranslation('auth');

  if (value.channel === 'phone') {
    return (
      <PhoneField
        {...fieldProps}
        label={t('phone.label')}
        value={value}
        onChange={(phone) => onChange({ ...value, ...phone })}
      />
    );
  }
  return (
    <TextField
      {...fieldProps}
      isLeftToRight
      label={t('email.label')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      value={value.text}
      onChange={(text) => onChange({ ...value, text })}
    />
  );
}
