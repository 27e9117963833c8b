import { updateScheduleInBackground } from '@/features/notifications';
import { i18n, useLanguagePreview } from '@/shared/i18n';
import { restorePreferences, usePreferences } from '@/shared/preferences';
import type { Services } from '@/shared/services';
import { syncInBackground, type Profile } from '@/shared/session';

import { selectLanguage } from './selectLanguage';

/** A background launch mounts no component, so `useApplyLanguage` has not run. */
async function applyTextLanguage(profile: Profile | null): Promise<void> {
  await restorePreferences();
  const language =
    useLanguagePreview.getState() ?? selectLanguage(usePreferences.getState().language, profile);
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

export function runBackgroundTask(services: Services): Promise<void> {
  return syncInBackground(services, async (session, queryClient) => {
    await applyTextLanguage(session.state.getState().profile);
    await updateScheduleInBackground(services.push, session, queryClient);
  });
}
