import { useTranslation } from 'react-i18next';

import type { AppleSignInButtonProps } from '@/shared/services';
import { useTheme } from '@/shared/theme';
import { Button } from '@/shared/ui';

export function FakeAppleSignInButton({ onPress }: AppleSignInButtonProps) {
  const { t } = useTranslation('auth');
  const backgroundColor = useTheme().isDark ? 'white' : 'black';

  return (
    <Button
      icon="logo-apple"
      label={t('apple.continue')}
      onPress={onPress}
      style={{ backgroundColor }}
    />
  );
}
