import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { Toast, ToastOptions } from '@/shared/services';
import { radii, sizes, spacing, toastAppearance } from '@/shared/theme';
import { PressableScale, Text } from '@/shared/ui';

const useVisibleToast = create<{ options: ToastOptions | null }>(() => ({ options: null }));

export const toast: Toast = {
  show: (options) => useVisibleToast.setState({ options }),
  dismiss: hideToast,
};

function hideToast(): void {
  useVisibleToast.setState({ options: null });
}

function closeToast(): void {
  useVisibleToast.getState().options?.onClose?.();
  hideToast();
}

/** Draws the snackbar that a phone draws natively. */
export function ToastHost() {
  const { options } = useVisibleToast();

  useEffect(() => {
    if (!options) return;
    const timer = setTimeout(closeToast, toastAppearance.durationMs);
    return () => clearTimeout(timer);
  }, [options]);

  if (!options) return null;
  const { message, action, marginBottom = spacing.xxl } = options;

  function runAction() {
    closeToast();
    action?.onPress();
  }

  return (
    <View role="status" testID="toast" style={[styles.toast, { bottom: marginBottom }]}>
      <Text
        variant="control"
        weight="regular"
        numberOfLines={toastAppearance.maxLineCount}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <PressableScale accessibilityLabel={action.label} onPress={runAction} style={styles.action}>
          <Text variant="control" style={styles.actionLabel}>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: toastAppearance.backgroundColor,
  },
  message: { flex: 1, paddingVertical: spacing.sm, color: toastAppearance.textColor },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { color: toastAppearance.actionColor },
});
