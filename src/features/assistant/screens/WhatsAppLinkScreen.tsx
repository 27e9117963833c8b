import { useTranslation } from 'react-i18next';

import { QueryErrorBanner } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { ScreenHeader, ScrollScreen, SkeletonRows } from '@/shared/ui';

import { useWhatsAppStatus } from '../api/whatsAppQueries';
import { LinkedContent } from '../components/whatsapp/LinkedContent';
import { UnlinkedContent } from '../components/whatsapp/UnlinkedContent';

export function WhatsAppLinkScreen({ navigation }: StackScreenProps<'WhatsAppLink'>) {
  const { t } = useTranslation('assistant');
  const { data: status, error, isPending, refetch } = useWhatsAppStatus();
  const header = <ScreenHeader title={t('whatsapp.title')} onBack={navigation.goBack} />;
  const banner = error && (
    <QueryErrorBanner
      error={error}
      offlineMessage={t('whatsapp.offline')}
      onRetry={() => void refetch()}
    />
  );

  if (status?.link === null) {
    return (
      <UnlinkedContent assistantPhone={status.assistantPhoneE164} header={header} banner={banner} />
    );
  }
  return (
    <ScrollScreen header={header}>
      {banner}
      {isPending && <SkeletonRows rowCount={3} />}
      {status?.link && (
        <LinkedContent
          assistantPhone={status.assistantPhoneE164}
          ownerPhone={status.link.phoneE164}
        />
      )}
    </ScrollScreen>
  );
}
