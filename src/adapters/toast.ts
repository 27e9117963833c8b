import { AccessibilityInfo, I18nManager, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import type { Toast } from '@/shared/services';
import { toastAppearance } from '@/shared/theme';

export const toast: Toast = {
  show({ message, action, marginBottom }) {
    Snackbar.show({
      text: message,
      numberOfLines: 3,
      duration: toastAppearance.durationMs,
      marginBottom,
      textColor: toastAppearance.textColor,
      backgroundColor: toastAppearance.backgroundColor,
      rtl: I18nManager.isRTL,
      action: action && {
        text: action.label,
        textColor: toastAppearance.actionColor,
        onPress: action.onPress,
      },
    });
    // Android announces a snackbar by itself.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },

  dismiss: () => Snackbar.dismiss(),
};
