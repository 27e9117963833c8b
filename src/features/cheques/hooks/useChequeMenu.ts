import { useCallback, useState } from 'react';

import type { Cheque } from '@/shared/outbox';

/** The state of a screen's one ChequeMenu. It keeps the cheque after closing, for the date picker. */
export function useChequeMenu() {
  const [menu, setMenu] = useState<{ cheque: Cheque; isVisible: boolean }>();

  return {
    menuProps: menu && { ...menu, onClose: () => setMenu({ ...menu, isVisible: false }) },
    openMenu: useCallback((cheque: Cheque) => setMenu({ cheque, isVisible: true }), []),
  };
}
