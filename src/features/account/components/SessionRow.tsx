import { useTranslation } from 'react-i18next';

import { useErrorMessage, type Schemas } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { formatShortDate, getCalendarDate } from '@/shared/lib/dates';
import { useServices } from '@/shared/services';
import { useBusiness, useToday } from '@/shared/session';
import { IconBadge, IconButton, ListRow, Tag } from '@/shared/ui';

import { useRevokeSession } from '../api/sessionQueries';

export function SessionRow({ session }: { session: Schemas['SessionRead'] }) {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { dialogs, toast } = useServices();
  const { timezone } = useBusiness();
  const language = useLanguage();
  const today = useToday();
  const getErrorMessage = useErrorMessage();
  const revocation = useRevokeSession();
  const name = session.deviceName ?? t('phones.unnamed');

  function formatDay(instant: string): string {
    return formatShortDate(getCalendarDate(instant, timezone), language, today);
  }

  async function confirmSignOut() {
    const isConfirmed = await dialogs.confirm({
      title: t('phones.signOut', { name }),
      message: t('phones.signOutMessage'),
      confirmLabel: t('auth:signOut'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revocation.mutate(session.id, {
      onError: (error) => toast.show({ message: getErrorMessage(error) }),
    });
  }

  return (
    <ListRow
      leading={
        <IconBadge icon="phone-portrait-outline" tone={session.isCurrent ? 'brand' : 'neutral'} />
      }
      title={name}
      subtitle={
        session.isCurrent ? (
          <Tag tone="brand" label={t('phones.current')} />
        ) : (
          t('phones.dates', {
            signedIn: formatDay(session.createdAt),
            lastUsed: formatDay(session.lastUsedAt),
          })
        )
      }
      accessory={
        !session.isCurrent && (
          <IconButton
            icon="log-out-outline"
            variant="tinted"
            color="error"
            accessibilityLabel={t('phones.signOut', { name })}
            isDisabled={revocation.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}
