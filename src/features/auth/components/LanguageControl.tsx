import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { LANGUAGE_OPTIONS, type Language } from '@/shared/i18n';
import { SegmentedControl } from '@/shared/ui';

interface LanguageControlProps {
  value: Language;
  onChange: (language: Language) => void;
  style?: StyleProp<ViewStyle>;
}

export function LanguageControl(props: LanguageControlProps) {
  const { t } = useTranslation('common');

  return (
    <SegmentedControl {...props} accessibilityLabel={t('language')} options={LANGUAGE_OPTIONS} />
  );
}
