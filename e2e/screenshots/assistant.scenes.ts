import { randomUUID } from 'node:crypto';

import { test } from './support/fixtures';
import {
  createCheque,
  createCustomer,
  createDebtor,
  unwrapResponse,
  type Account,
} from '../support/api';
import { chooseFixture, RECOGNITION_TIMEOUT } from '../support/files';

async function createDrafts({ api }: Account, ...lines: string[]) {
  const body = { clientId: randomUUID(), text: lines.join('\n') };
  await unwrapResponse(api.POST('/drafts', { body }));
}

test.describe('assistant cards', () => {
  test('amounts', async ({ startApp, owner }) => {
    await createDebtor(owner, 'Sam', '140.00');
    await createDrafts(owner, 'Sam took cement 10 32', 'Sam took 200 less 10% discount');
    const app = await startApp(owner);
    await app.openTab('assistant');
    await app.waitForText('assistant:missing.amountChoice');
    await app.captureScene('assistant-amounts');
  });

  test('namesakes and a question', async ({ startApp, owner }) => {
    await createDebtor(owner, 'Yusuf', '140.00');
    await createCustomer(owner, { name: 'Yusuf', phoneE164: '+972505550142' });
    await createDrafts(owner, 'Yusuf paid 60 cash');
    const app = await startApp(owner);
    await app.openTab('assistant');
    await app.fillField('assistant:composer.label', 'How much does Yusuf owe?');
    await app.tapButtons('common:send');
    await app.getControl('button', 'common:close').waitFor();
    await app.captureScene('assistant-answer');
    await app.tapButtons('common:edit');
    await app.captureScene('assistant-edit-payment');
  });

  test('a bounce and a promise', async ({ startApp, owner }) => {
    const customerId = await createCustomer(owner, { name: 'Maher' });
    await createCheque(owner, customerId, '1500.00');
    await createCheque(owner, customerId, '800.00', { number: '000418' });
    await createDrafts(owner, "Maher's cheque bounced", 'Maher will pay on Thursday');
    const app = await startApp(owner);
    await app.openTab('assistant');
    await app.getControl('radio', /000418/).click();
    await app.captureScene('assistant-bounce');
  });

  test('a doubtful amount on a photo', async ({ startApp, owner }) => {
    const app = await startApp(owner);
    await app.openTab('assistant');
    await app.tapButtons('assistant:composer.addPhoto');
    await chooseFixture(app.getControl('button', 'media:takePhoto'), 'photos/cheque-boxed.jpg');
    await app.getControl('radio', /2,750/).waitFor(RECOGNITION_TIMEOUT);
    await app.captureScene('assistant-photo-choices');
  });
});
