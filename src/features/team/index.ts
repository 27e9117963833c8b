export { useRenameMember } from './api/memberQueries';
export { InvitationFormScreen } from './screens/InvitationFormScreen';
export { InvitationsScreen } from './screens/InvitationsScreen';
export { JoinScreen } from './screens/JoinScreen';
export { TeamScreen } from './screens/TeamScreen';
