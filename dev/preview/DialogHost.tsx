import { Modal, View } from 'react-native';
import { create } from 'zustand';

import type { AlertOptions, ConfirmOptions, Dialogs } from '@/shared/services';
import { createStyles } from '@/shared/theme';
import { Button, ButtonRow, Text } from '@/shared/ui';

type DialogOptions = AlertOptions & Partial<ConfirmOptions>;

interface OpenDialog {
  options: DialogOptions;
  resolve: (isConfirmed: boolean) => void;
}

const useDialogQueue = create<{ queue: OpenDialog[] }>(() => ({ queue: [] }));

function openDialog(options: DialogOptions): Promise<boolean> {
  return new Promise((resolve) => {
    useDialogQueue.setState(({ queue }) => ({ queue: [...queue, { options, resolve }] }));
  });
}

export const dialogs: Dialogs = {
  confirm: openDialog,
  async alert(options) {
    await openDialog(options);
  },
};

/** Draws the dialogs that a phone's system draws. */
export function DialogHost() {
  const styles = useStyles();
  const dialog = useDialogQueue(({ queue }) => queue[0]);
  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive } = dialog.options;

  const closeDialog = (isConfirmed: boolean) => {
    useDialogQueue.setState(({ queue }) => ({ queue: queue.slice(1) }));
    dialog.resolve(isConfirmed);
  };

  return (
    <Modal transparent aria-label={title} onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text variant="section">{title}</Text>
          {message && (
            <Text selectable color="textSecondary">
              {message}
            </Text>
          )}
          <ButtonRow>
            {cancelLabel && (
              <Button
                variant="tinted"
                tone="neutral"
                label={cancelLabel}
                onPress={() => closeDialog(false)}
              />
            )}
            <Button
              tone={isDestructive ? 'error' : 'brand'}
              label={confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
