import type { IconName } from '@/shared/ui';

import type { ContactChannel } from './contact';

export const CHANNEL_ICONS: Record<ContactChannel, IconName> = {
  email: 'mail-outline',
  phone: 'logo-whatsapp',
};
