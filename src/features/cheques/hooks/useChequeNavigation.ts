import { useNavigation } from '@react-navigation/native';

import type { StackParamList } from '@/shared/navigation';
import type { Cheque } from '@/shared/outbox';
import { useWriteGuard } from '@/shared/session';

/** Opens the cheque screens. With an expired subscription, the paywall replaces the form. */
export function useChequeNavigation() {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();

  return {
    openCheque: (cheque: Cheque) =>
      navigation.navigate('ChequeDetail', { chequeId: cheque.id, cheque }),
    openChequeForm: (params: StackParamList['ChequeForm'] = {}) =>
      guardWrite(() => navigation.navigate('ChequeForm', params)),
  };
}
