import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/shared/lib/phone';
import { useServices } from '@/shared/services';
import { Button, Card, DetailRow, EmptyState, ErrorBanner } from '@/shared/ui';

import { useDeleteLink } from '../../api/whatsAppQueries';
import { useOpenChat } from '../../hooks/useOpenChat';

interface LinkedContentProps {
  assistantPhone: string;
  /** Null if WhatsApp withholds it. */
  ownerPhone: string | null;
}

export function LinkedContent({ assistantPhone, ownerPhone }: LinkedContentProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { dialogs } = useServices();
  const openChat = useOpenChat(assistantPhone);
  const { error, isPending, mutate: deleteLink } = useDeleteLink();

  async function confirmUnlink() {
    const isConfirmed = await dialogs.confirm({
      title: t('whatsapp.unlinkTitle'),
      message: t('whatsapp.unlinkMessage'),
      confirmLabel: t('whatsapp.unlink'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteLink();
  }

  return (
    <>
      <EmptyState
        icon="checkmark-circle"
        title={t('whatsapp.linkedTitle')}
        message={t('whatsapp.linkedMessage')}
      />
      <Card>
        {ownerPhone ? (
          <DetailRow label={t('whatsapp.ownerPhone')} value={formatPhone(ownerPhone)} />
        ) : null}
        <DetailRow label={t('whatsapp.assistantPhone')} value={formatPhone(assistantPhone)} />
      </Card>
      {error && <ErrorBanner error={error} />}
      <Button icon="logo-whatsapp" label={t('whatsapp.openChat')} onPress={openChat} />
      <Button
        label={t('whatsapp.unlink')}
        variant="plain"
        tone="error"
        isLoading={isPending}
        onPress={confirmUnlink}
      />
    </>
  );
}
