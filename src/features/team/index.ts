export { InvitationFormScreen } from './screens/InvitationFormScreen';
export { JoinScreen } from './screens/JoinScreen';
export { TeamScreen } from './screens/TeamScreen';
