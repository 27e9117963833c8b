import { useTranslation } from 'react-i18next';

import { formatContact, getContactChannel } from '@/features/auth';
import { useErrorMessage } from '@/shared/api';
import { useServices } from '@/shared/services';
import { useBusiness } from '@/shared/session';

/** Returns a function that opens the share sheet with instructions for the invitee. */
export function useShareInvitation() {
  const { t } = useTranslation('team');
  const { sharing, toast } = useServices();
  const business = useBusiness();
  const getErrorMessage = useErrorMessage();

  return async (name: string, contact: string) => {
    const text = t(`invitationText.${getContactChannel(contact)}`, {
      name,
      business: business.name,
      contact: formatContact(contact),
    });
    await sharing
      .shareText(text)
      .catch((error: unknown) => toast.show({ message: getErrorMessage(error) }));
  };
}
