import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { LANGUAGE_ENDONYMS, LANGUAGES, type Language } from '@/shared/i18n';
import { SegmentedControl } from '@/shared/ui';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_ENDONYMS[value] }));

interface LanguageControlProps {
  value: Language;
  onChange: (language: Language) => void;
  style?: StyleProp<ViewStyle>;
}

export function LanguageControl(props: LanguageControlProps) {
  const { t } = useTranslation('common');

  return <SegmentedControl {...props} accessibilityLabel={t('language')} options={OPTIONS} />;
}
