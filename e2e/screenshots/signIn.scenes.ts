import { generateEmail, signIn, unwrapResponse } from '../support/api';
import { test } from './support/fixtures';

test('sign-in', async ({ startApp, page }) => {
  const app = await startApp();
  await app.waitForText('auth:google.continue');
  await app.captureScene('sign-in');
  await app.tapButtons('auth:phone.continue', 'auth:sendCode');
  await app.captureScene('sign-in-phone-invalid');
  await app.tapButtons('common:country');
  await app.captureScene('sign-in-countries');
  await app.fillField('common:search', 'Atlantis');
  await app.captureScene('sign-in-countries-no-result');

  await app.tapButtons('common:close', 'common:back', 'auth:email.continue');
  await app.fillField('auth:email.label', generateEmail());
  await app.setNetworkState('offline');
  await app.tapButtons('auth:sendCode');
  await app.captureScene('sign-in-email-offline');
  await app.setNetworkState('online');
  await app.tapButtons('common:retry');
  await app.waitForText('auth:code.title');
  await app.captureScene('sign-in-code');
  await page.keyboard.type('000000');
  await app.waitForText('errors:codes.code_invalid');
  await app.captureScene('sign-in-code-invalid');
});

test('business setup and joining', async ({ startApp, apiUrl, owner }) => {
  const account = await signIn(apiUrl);
  const app = await startApp(account);
  await app.waitForText('business:setup.title');
  await app.captureScene('setup');
  await app.tapButtons('business:setup.join');
  await app.captureScene('join-empty');

  const body = { contact: account.contact, displayName: 'Maya' };
  await unwrapResponse(owner.api.POST('/members', { body }));
  await app.tapButtons('team:join.empty.refresh');
  await app.waitForText('team:join.title');
  await app.captureScene('join');
});
