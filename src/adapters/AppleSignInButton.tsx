import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';

import type { AppleSignInButtonProps } from '@/shared/services';
import { useTheme } from '@/shared/theme';

export function AppleSignInButton({ onPress }: AppleSignInButtonProps) {
  const { isDark, radii, sizes } = useTheme();
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={radii.button}
      onPress={onPress}
      style={{ height: sizes.button }}
    />
  );
}
