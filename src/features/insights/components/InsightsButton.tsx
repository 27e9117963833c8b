import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '@/shared/session';
import { IconButton } from '@/shared/ui';

export function InsightsButton() {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const isOwner = useIsOwner();

  if (!isOwner) return null;
  return (
    <IconButton
      icon="stats-chart-outline"
      accessibilityLabel={t('title')}
      onPress={() => navigation.navigate('Insights')}
    />
  );
}
