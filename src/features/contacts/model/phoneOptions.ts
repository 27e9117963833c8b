import { isolateLeftToRight } from '@/shared/lib/bidi';
import { formatPhone, parsePhone, splitPhone, type CountryCode } from '@/shared/lib/phone';
import type { DeviceContact } from '@/shared/services';
import type { PhoneValue } from '@/shared/ui';

export interface PhoneOption {
  value: PhoneValue;
  displayText: string;
  label: string;
}

/**
 * Returns each distinct number once. `country` applies to a number in national format. One that
 * cannot be parsed stays as it is written, for the user to correct in the form.
 */
export function listPhoneOptions({ phones }: DeviceContact, country: CountryCode): PhoneOption[] {
  const options = phones.map(({ number, label }) => {
    const phoneE164 = parsePhone(number, country);
    return phoneE164 === null
      ? { label, value: { country, text: number }, displayText: isolateLeftToRight(number) }
      : { label, value: splitPhone(phoneE164), displayText: formatPhone(phoneE164) };
  });
  return options.filter(
    (option) => option === options.find(({ displayText }) => displayText === option.displayText),
  );
}
