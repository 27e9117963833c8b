import { isAppLocked } from '@/features/appLock';
import type { Toast } from '@/shared/services';
import { measureToastMargin } from '@/shared/ui';

/** Waits for a sheet or screen to close, since Android would remove the toast together with it. */
export const SHOW_DELAY_MS = 300;

export interface ToastController extends Toast {
  /** Keeps a toast that is about to appear, such as the one of a form that has just closed. */
  dismissVisible(): void;
}

/** Shows each toast above the pinned controls of the screen, and none while the app is locked. */
export function createToastController(toast: Toast): ToastController {
  let lastRequestId = 0;

  return {
    show(options) {
      lastRequestId += 1;
      const requestId = lastRequestId;
      setTimeout(async () => {
        const marginBottom = await measureToastMargin();
        if (requestId === lastRequestId && !isAppLocked()) toast.show({ ...options, marginBottom });
      }, SHOW_DELAY_MS);
      // Until the new toast appears, the earlier Undo would seem to belong to the new action.
      toast.dismiss();
    },
    dismiss() {
      lastRequestId += 1;
      toast.dismiss();
    },
    dismissVisible: () => toast.dismiss(),
  };
}
