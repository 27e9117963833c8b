import { fetchSignInCode } from '../../dev/devMessages';
import { createOwner, generateEmail, signIn, unwrapResponse } from '../support/api';
import { test } from './support/fixtures';

test('profile', async ({ startApp, page, apiUrl, owner }) => {
  const contact = generateEmail();
  await unwrapResponse(owner.api.POST('/auth/code', { body: { contact } }));
  const code = await fetchSignInCode(apiUrl, contact);
  const otherPhone = await signIn(apiUrl, owner.contact);
  await unwrapResponse(otherPhone.api.POST('/me/contacts', { body: { contact, code } }));
  const app = await startApp(owner);
  await app.waitForText('account:view');
  await app.captureScene('contact-change');

  await app.tapButtons('account:view');
  await app.waitForText('account:phones.current');
  await app.captureScene('profile');
  await app.captureScene('profile-phones', { isScrolled: true });
  await app.tapButtons('account:removal.title');
  await app.captureScene('contact-removal');
  await app.tapButtons(/@/);
  await page.getByRole('textbox').first().waitFor();
  await app.captureScene('contact-removal-code');
});

test('invitation to an owner', async ({ startApp, apiUrl, owner }) => {
  const body = { contact: owner.contact, displayName: 'Yusuf' };
  await unwrapResponse((await createOwner(apiUrl)).api.POST('/members', { body }));
  const app = await startApp(owner);
  await app.tapButtons('account:view');
  await app.captureScene('invitations');
});
