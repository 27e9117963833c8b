import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { isolateLeftToRight } from '@/shared/lib/bidi';
import { getCountry, listCountries, type Country, type CountryCode } from '@/shared/lib/phone';

import { PressableScale } from '../controls/PressableScale';
import { Icon } from '../display/Icon';
import { Tag } from '../display/Tag';
import { Row } from '../layout/Row';
import type { SelectOption } from '../sheets/OptionList';
import { PickerSheet } from '../sheets/PickerSheet';
import { Text } from '../text/Text';

interface CountryPickerProps {
  value: CountryCode;
  onChange: (country: CountryCode) => void;
}

function createOption(country: Country): SelectOption<CountryCode> {
  return {
    value: country.code,
    label: country.name,
    description: isolateLeftToRight(country.callingCode),
    keywords: getCountry(country.code, 'en').name,
  };
}

export function CountryPicker({ value, onChange }: CountryPickerProps) {
  const { t } = useTranslation('common');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => listCountries(language).map(createOption), [language]);
  const selectedOption = createOption(getCountry(value, language));

  return (
    <>
      <PressableScale
        accessibilityLabel={`${t('country')}, ${selectedOption.label}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <Row isLeftToRight gap="xxs">
          <Tag label={value} tone="brand" />
          <Text variant="row">{selectedOption.description}</Text>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </Row>
      </PressableScale>
      <PickerSheet
        title={t('country')}
        options={options}
        value={value}
        isVisible={isOpen}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', justifyContent: 'center' },
});
