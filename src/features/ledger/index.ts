export { CustomerDetailScreen } from './screens/CustomerDetailScreen';
export { CustomerFormScreen } from './screens/CustomerFormScreen';
export { EntryDetailScreen } from './screens/EntryDetailScreen';
export { LedgerScreen } from './screens/LedgerScreen';
export { QuickEntryScreen } from './screens/QuickEntryScreen';
