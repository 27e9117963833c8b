import { Alert } from 'react-native';

import type { Dialogs } from '@/shared/services';

export const dialogs: Dialogs = {
  confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },

  alert({ title, message, confirmLabel }) {
    return new Promise((resolve) => {
      Alert.alert(title, message, [{ text: confirmLabel, onPress: () => resolve() }], {
        cancelable: true,
        onDismiss: resolve,
      });
    });
  },
};
