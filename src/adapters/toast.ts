import { AccessibilityInfo, I18nManager, Platform, type EventSubscription } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import type { Toast } from '@/shared/services';
import { toastAppearance } from '@/shared/theme';

const CLOSE_EVENTS = [
  Snackbar.DISMISS_EVENT_TIMEOUT,
  Snackbar.DISMISS_EVENT_ACTION,
  Snackbar.DISMISS_EVENT_SWIPE,
];

let subscription: EventSubscription | undefined;

export const toast: Toast = {
  show({ message, action, marginBottom, onClose }) {
    subscription?.remove();
    subscription = Snackbar.onSnackbarVisibility(({ event }) => {
      if (CLOSE_EVENTS.includes(event)) onClose?.();
    });
    Snackbar.show({
      text: message,
      numberOfLines: toastAppearance.maxLineCount,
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
