import { useTranslation } from 'react-i18next';

import { ExportCard } from '@/features/backups';
import { useBusiness } from '@/shared/session';
import { Banner, Section } from '@/shared/ui';

export function BusinessDeletionNotice() {
  const { t } = useTranslation('settings');
  const { name } = useBusiness();

  return (
    <>
      <Banner
        tone="error"
        title={t('deletion.warning')}
        message={t('deletion.businessEffects', { name })}
      />
      <Banner tone="info" message={t('deletion.subscription')} />
      <Section title={t('deletion.exportFirst')}>
        <ExportCard />
      </Section>
    </>
  );
}
