export { Daybook } from './components/Daybook';
export { DaybookEntriesScreen } from './screens/DaybookEntriesScreen';
