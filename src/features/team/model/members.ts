import type { Schemas } from '@/shared/api';

/** An active member or an open invitation. */
export type TeamMember = Schemas['MemberRead'];

/** Orders the server's newest-first list as the owner, the recorders, then the invitations. */
export function sortMembers(members: readonly TeamMember[]): TeamMember[] {
  return [
    ...members.filter(({ status }) => status === 'active').reverse(),
    ...members.filter(({ status }) => status === 'invited'),
  ];
}
