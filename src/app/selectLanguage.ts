import { getDeviceLanguage, type Language } from '@/shared/i18n';
import type { Profile } from '@/shared/session';

export function selectLanguage(
  preferredLanguage: Language | null,
  profile: Profile | null,
): Language {
  return preferredLanguage ?? profile?.business?.language ?? getDeviceLanguage();
}
