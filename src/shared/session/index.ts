export type { EndedMembership } from './memberships';
export type { Business, Member, Profile } from './profile';
export * from './sessionHooks';
export { SessionProvider } from './SessionProvider';
export { deviceStorage, syncInBackground } from './sharedSession';
export { useEditStorage } from './useEditStorage';
export { useCountUnsentChanges, useSignOut } from './useSignOut';
export { useToday } from './useToday';
export { useWriteGuard } from './useWriteGuard';
