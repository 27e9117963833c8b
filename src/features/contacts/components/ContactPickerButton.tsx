import { useTranslation } from 'react-i18next';

import { Banner, Button, type PhoneValue } from '@/shared/ui';

import { PhoneOptionList } from './PhoneOptionList';
import { useContactPicker, type PickedContact } from '../hooks/useContactPicker';

const NOTICE_TONES = { denied: 'warning', failed: 'error', noPhone: 'info' } as const;

interface ContactPickerButtonProps {
  onPickContact: (contact: PickedContact) => void;
  /** Follows `onPickContact` when the user chooses one of several numbers. */
  onPickPhone: (phone: PhoneValue) => void;
}

/** Place it in a Card, above the fields that it fills. */
export function ContactPickerButton({ onPickContact, onPickPhone }: ContactPickerButtonProps) {
  const { t } = useTranslation('contacts');
  const { pickContact, notice, dismissNotice, phoneOptions, dismissPhoneOptions } =
    useContactPicker(onPickContact);

  function selectPhone(phone: PhoneValue) {
    dismissPhoneOptions();
    onPickPhone(phone);
  }

  return (
    <>
      <Button
        label={t('pick')}
        icon="person-circle-outline"
        variant="tinted"
        size="small"
        onPress={pickContact}
      />
      {notice && (
        <Banner
          tone={NOTICE_TONES[notice]}
          message={t(`notices.${notice}`)}
          onDismiss={dismissNotice}
        />
      )}
      {phoneOptions.length > 0 && <PhoneOptionList options={phoneOptions} onSelect={selectPhone} />}
    </>
  );
}
