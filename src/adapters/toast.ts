import { AccessibilityInfo, I18nManager, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import type { Toast } from '@/shared/services';
import { toastAppearance } from '@/shared/theme';

/** Android attaches the snackbar to a sheet that is still closing, and removes it with it. */
const SHEET_CLOSE_DELAY_MS = 300;

let showTimer: ReturnType<typeof setTimeout> | undefined;

export const toast: Toast = {
  show({ message, action }) {
    clearTimeout(showTimer);
    showTimer = setTimeout(() => {
      Snackbar.show({
        text: message,
        numberOfLines: 3,
        duration: toastAppearance.durationMs,
        marginBottom: toastAppearance.marginBottom,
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
    }, SHEET_CLOSE_DELAY_MS);
  },

  dismiss() {
    clearTimeout(showTimer);
    Snackbar.dismiss();
  },
};
