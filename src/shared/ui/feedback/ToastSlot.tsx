import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme';

import { ToastAnchor } from './ToastAnchor';

interface ToastSlotProps extends PropsWithChildren {
  /** The space to leave below the toast, in points. */
  bottomInset?: number;
}

/**
 * Place it below a scrolling list, around any pinned bar. While a toast is shown above `children`,
 * the list ends above the toast.
 */
export function ToastSlot({ bottomInset = 0, children }: ToastSlotProps) {
  const backgroundColor = useTheme().colors.page;
  const [toastHeight, setToastHeight] = useState(0);

  return (
    <>
      {toastHeight > 0 && <View style={{ height: toastHeight + bottomInset, backgroundColor }} />}
      <View>
        <ToastAnchor overflowTop={bottomInset} reserveSpace={setToastHeight} />
        {children}
      </View>
    </>
  );
}
