import { CHANNEL_ICONS, formatContact } from '@/features/auth';
import type { Schemas } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import type { IconName } from '@/shared/ui';

export const METHOD_ICONS: Record<Schemas['IdentityProvider'], IconName> = {
  ...CHANNEL_ICONS,
  apple: 'logo-apple',
  google: 'logo-google',
};

export function formatMethod({
  provider,
  contact,
}: Pick<Schemas['ContactRead'], 'provider' | 'contact'>): string {
  return contact ? formatContact(contact) : i18n.t(`account:providers.${provider}`);
}
