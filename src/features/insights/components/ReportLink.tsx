import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardRow, IconBadge, ListRow } from '@/shared/ui';

export function ReportLink() {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();

  return (
    <CardRow index={0} rowCount={1}>
      <ListRow
        hasChevron
        title={t('report.title')}
        subtitle={t('report.description')}
        leading={<IconBadge icon="document-text-outline" tone="brand" />}
        onPress={() => navigation.navigate('PeriodReport')}
      />
    </CardRow>
  );
}
