import { useEffect, useState } from 'react';

import { i18n, isRightToLeft, useLanguagePreview, type Language } from '@/shared/i18n';
import { usePreferences } from '@/shared/preferences';
import { useServices } from '@/shared/services';
import { useSession } from '@/shared/session';

import { selectLanguage } from './selectLanguage';

/**
 * Applies the language, and returns true once one is applied. A change waits until `canReload` is
 * true, because a new layout direction reloads the app.
 */
export function useApplyLanguage(canReload: boolean): boolean {
  const { setLayoutDirection } = useServices();
  const { profile } = useSession();
  const preferredLanguage = usePreferences((preferences) => preferences.language);
  const language = selectLanguage(preferredLanguage, profile);
  const [appliedLanguage, setAppliedLanguage] = useState<Language | null>(null);

  useEffect(() => {
    // Even with the same language, `changeLanguage` renders every translated component again.
    if (!canReload || language === appliedLanguage) return;
    void Promise.all([
      i18n.changeLanguage(language),
      setLayoutDirection(isRightToLeft(language) ? 'rtl' : 'ltr'),
    ]).finally(() => setAppliedLanguage(language));
  }, [appliedLanguage, canReload, language, setLayoutDirection]);

  const textLanguage = useLanguagePreview() ?? appliedLanguage;
  useEffect(() => {
    if (textLanguage && textLanguage !== i18n.language) void i18n.changeLanguage(textLanguage);
  }, [textLanguage]);

  return appliedLanguage !== null;
}
