import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unwrapResponse, useApi, useErrorMessage } from '@/shared/api';
import { useServices } from '@/shared/services';

/** The link is fetched for each use, since the owner can replace it from another phone. */
export function useStatementLink(customerId: string) {
  const { t } = useTranslation(['reminders', 'common']);
  const api = useApi();
  const { dialogs, links, sharing, toast } = useServices();
  const getErrorMessage = useErrorMessage();
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: (error) => toast.show({ message: getErrorMessage(error) }),
  });
  const request = { params: { path: { id: customerId } } };

  async function fetchUrl(): Promise<string> {
    const link = await unwrapResponse(api.GET('/customers/{id}/statement-link', request));
    return link.url;
  }

  function shareLink() {
    runAction(async () => sharing.shareText(await fetchUrl()));
  }

  function openLink() {
    runAction(async () => links.openUrl(await fetchUrl()));
  }

  async function replaceLink() {
    const isConfirmed = await dialogs.confirm({
      title: t('statement.replaceTitle'),
      message: t('statement.replaceMessage'),
      confirmLabel: t('statement.replace'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    runAction(async () => {
      await unwrapResponse(api.POST('/customers/{id}/statement-link', request));
      toast.show({
        message: t('statement.replaced'),
        action: { label: t('common:share'), onPress: shareLink },
      });
    });
  }

  return { shareLink, openLink, replaceLink, isPending };
}
