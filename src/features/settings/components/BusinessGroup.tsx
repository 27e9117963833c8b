import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrencyOptions, useTimeZoneOptions } from '@/features/business';
import { LANGUAGE_OPTIONS } from '@/shared/i18n';
import { useBusiness } from '@/shared/session';
import { PickerRow, SettingsGroup, SettingsRow } from '@/shared/ui';

import { useBusinessChanges } from '../hooks/useBusinessChanges';

export function BusinessGroup() {
  const { t } = useTranslation(['settings', 'business']);
  const navigation = useNavigation();
  const business = useBusiness();
  const currencyOptions = useCurrencyOptions();
  const timeZoneOptions = useTimeZoneOptions(business.timezone);
  const { guardChange, saveChange, changeCurrency, isSaving } = useBusinessChanges();
  const pickerProps = { guardOpening: guardChange, isDisabled: isSaving };

  return (
    <SettingsGroup title={t('groups.business')} hint={t('businessLanguageHint')}>
      <SettingsRow
        icon="storefront-outline"
        label={t('business:name')}
        value={business.name}
        onPress={() => guardChange(() => navigation.navigate('Rename', {}))}
      />
      <SettingsRow
        icon="wallet-outline"
        label={t('howToPay.title')}
        description={t('howToPay.description')}
        onPress={() => guardChange(() => navigation.navigate('PaymentInstructions'))}
      />
      <PickerRow
        {...pickerProps}
        icon="cash-outline"
        label={t('business:currency')}
        options={currencyOptions}
        value={business.currency}
        onChange={changeCurrency}
      />
      <PickerRow
        {...pickerProps}
        icon="time-outline"
        label={t('business:timeZone')}
        options={timeZoneOptions}
        value={business.timezone}
        onChange={(timezone) => saveChange({ timezone })}
      />
      <PickerRow
        {...pickerProps}
        icon="globe-outline"
        label={t('businessLanguage')}
        options={LANGUAGE_OPTIONS}
        value={business.language}
        onChange={(language) => saveChange({ language })}
      />
    </SettingsGroup>
  );
}
