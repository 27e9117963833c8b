import { isAppLocked } from '@/features/appLock';
import type { Toast } from '@/shared/services';
import { estimateToastHeight, measureToastPlacement, type ToastPlacement } from '@/shared/ui';

/**
 * Waits for a sheet or screen to close, since Android would remove the toast together with it, and
 * for the second tap of a double tap, which could press the toast's action.
 */
export const SHOW_DELAY_MS = 500;

export interface ToastController extends Toast {
  /** Keeps a toast that is about to appear, such as the one of a form that has just closed. */
  dismissVisible(): void;
}

/** Shows each toast between a screen's list and its pinned controls, unless the app is locked. */
export function createToastController(toast: Toast): ToastController {
  let lastRequestId = 0;
  let visiblePlacement: ToastPlacement | null = null;

  function releaseSpace() {
    visiblePlacement?.reserveSpace?.(0);
    visiblePlacement = null;
  }

  function dismissVisible() {
    if (visiblePlacement) toast.dismiss();
    releaseSpace();
  }

  return {
    show(options) {
      lastRequestId += 1;
      const requestId = lastRequestId;
      setTimeout(async () => {
        const placement = await measureToastPlacement();
        if (requestId !== lastRequestId || isAppLocked()) return;
        visiblePlacement = placement;
        placement.reserveSpace?.(estimateToastHeight(options));
        toast.show({ ...options, marginBottom: placement.marginBottom, onClose: releaseSpace });
      }, SHOW_DELAY_MS);
      // Until the new toast appears, the earlier Undo would seem to belong to the new action.
      // On iOS this also clears the timer of a toast that was dismissed while it appeared.
      toast.dismiss();
      releaseSpace();
    },
    dismiss() {
      lastRequestId += 1;
      dismissVisible();
    },
    dismissVisible,
  };
}
