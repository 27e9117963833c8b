import { useTranslation } from 'react-i18next';

import { ignoreError } from '@/shared/async';
import { updatePreferences, usePreferences } from '@/shared/preferences';
import { Banner } from '@/shared/ui';

export function dismissSwipeHint(): void {
  // If the preference cannot be stored, the hint merely returns at the next start.
  updatePreferences({ hasSeenSwipeHint: true }).catch(ignoreError);
}

/** Explains the swipe gesture until the user dismisses it or swipes a row. */
export function SwipeHint() {
  const { t } = useTranslation('ledger');
  const hasSeenSwipeHint = usePreferences((preferences) => preferences.hasSeenSwipeHint);
  if (hasSeenSwipeHint) return null;

  return (
    <Banner
      tone="info"
      icon="swap-horizontal"
      message={t('swipeHint')}
      onDismiss={dismissSwipeHint}
    />
  );
}
