import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Cheque } from '@/shared/outbox';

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

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
    setSelected,
  };
}
