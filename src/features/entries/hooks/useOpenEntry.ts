import { useNavigation } from '@react-navigation/native';

import type { Entry } from '@/shared/outbox';

/** Returns a function that opens an entry's detail, or the cheque of a payment or a bounce. */
export function useOpenEntry(): (entry: Entry) => void {
  const navigation = useNavigation();

  return ({ id, type, chequeId }) => {
    if (chequeId && type !== 'debt') navigation.navigate('ChequeDetail', { chequeId });
    else navigation.navigate('EntryDetail', { entryId: id });
  };
}
