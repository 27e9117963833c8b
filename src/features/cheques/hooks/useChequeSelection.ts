import { useCallback, useState } from 'react';

import type { Cheque } from '@/shared/outbox';
import { useAndroidBack } from '@/shared/ui';

export interface ChequeSelection {
  /** Null outside the selection mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  setSelected: (cheques: readonly Cheque[], isSelected: boolean) => void;
}

export function useChequeSelection(): ChequeSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const setSelected = useCallback((cheques: readonly Cheque[], isSelected: boolean) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      for (const { id } of cheques) {
        if (isSelected) ids.add(id);
        else ids.delete(id);
      }
      return ids;
    });
  }, []);

  const endSelection = () => setSelectedIds(null);
  useAndroidBack(isSelecting, endSelection);

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
    setSelected,
  };
}
