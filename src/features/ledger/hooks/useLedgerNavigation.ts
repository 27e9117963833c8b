import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { StackParamList } from '@/shared/navigation';
import type { Entry } from '@/shared/outbox';
import { useWriteGuard } from '@/shared/session';

import type { EntryType } from '../model/entryForm';

/** Opens the ledger's screens. With an expired subscription, the paywall replaces a form. */
export function useLedgerNavigation() {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();

  return {
    openCustomerForm: (params: StackParamList['CustomerForm'] = {}) =>
      guardWrite(() => navigation.navigate('CustomerForm', params)),
    openCorrection: (entry: Entry) =>
      guardWrite(() =>
        navigation.navigate('QuickEntry', { customerId: entry.customerId, correctedEntry: entry }),
      ),
    openQuickEntry(customerId: string, type: EntryType) {
      // On Android, the search would keep the focus behind the sheet and take the typed digits.
      Keyboard.dismiss();
      guardWrite(() => navigation.navigate('QuickEntry', { customerId, type }));
    },
  };
}
