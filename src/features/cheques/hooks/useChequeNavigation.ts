import { useNavigation } from '@react-navigation/native';

import type { StackParamList } from '@/shared/navigation';
import type { Cheque } from '@/shared/outbox';
import { useWriteGuard } from '@/shared/session';

/** Opens the cheque forms. With an expired subscription, the paywall opens instead. */
export function useChequeNavigation() {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();

  return {
    openChequeForm: (params: StackParamList['ChequeForm'] = {}) =>
      guardWrite(() => navigation.navigate('ChequeForm', params)),
    openBounce: (cheque: Cheque) =>
      guardWrite(() => navigation.navigate('ChequeBounce', { cheque })),
    openEndorsement: (cheque: Cheque) =>
      guardWrite(() => navigation.navigate('ChequeEndorsement', { cheque })),
    openCorrection: (cheque: Cheque) =>
      guardWrite(() => navigation.navigate('ChequeCorrection', { cheque })),
  };
}
