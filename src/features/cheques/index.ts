export { ChequeTile } from './components/ChequeTile';
export { ChequeDetailScreen } from './screens/ChequeDetailScreen';
export { ChequeFormScreen } from './screens/ChequeFormScreen';
export { ChequeSeriesScreen } from './screens/ChequeSeriesScreen';
export { ChequesScreen } from './screens/ChequesScreen';
