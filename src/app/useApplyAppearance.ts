import { useEffect } from 'react';

import { usePreferences } from '@/shared/preferences';
import { useServices } from '@/shared/services';

export function useApplyAppearance(): void {
  const { setNativeAppearance } = useServices();
  const appearance = usePreferences((preferences) => preferences.appearance);

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);
}
