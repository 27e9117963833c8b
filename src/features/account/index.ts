export { AccountNotice } from './components/AccountNotice';
export { AddContactScreen } from './screens/AddContactScreen';
export { ProfileScreen } from './screens/ProfileScreen';
