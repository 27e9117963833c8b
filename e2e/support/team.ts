import { signIn, unwrapResponse, type Account } from './api';

/** Invites a new user to the owner's business, and accepts for them. */
export async function createRecorder(
  apiUrl: string,
  owner: Account,
): Promise<Account & { memberId: string }> {
  const recorder = await signIn(apiUrl);
  const body = { contact: recorder.contact, displayName: 'Yusuf' };
  const { id } = await unwrapResponse(owner.api.POST('/members', { body }));
  await unwrapResponse(recorder.api.POST('/invitations/{id}/accept', { params: { path: { id } } }));
  return { ...recorder, memberId: id };
}
