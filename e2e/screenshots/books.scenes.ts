import { test } from './support/fixtures';
import {
  createCheque,
  createCustomer,
  createDebtor,
  createEntry,
  createOwner,
  getDate,
} from '../support/api';
import { createRecorder } from '../support/team';

async function createShop(apiUrl: string) {
  const owner = await createOwner(apiUrl, { currency: 'JOD' });
  const recorder = await createRecorder(apiUrl, owner);
  const customerId = await createCustomer(owner, {
    name: 'Mansour Contracting',
    phoneE164: '+972505552043',
  });
  await createEntry(owner, customerId, '1234567.00', {
    category: 'opening',
    occurredOn: getDate(-90),
  });
  await createEntry(owner, customerId, '8226.00', { note: 'Invoice 20431' });
  await createEntry(recorder, customerId, '2650.00', { type: 'payment', paymentMethod: 'cash' });
  await createEntry(owner, customerId, '2043.00', { type: 'payment', paymentMethod: 'transfer' });
  await createEntry(recorder, customerId, '120.00', {
    type: 'payment',
    category: 'return',
    note: '2 bags',
  });
  await createCheque(owner, customerId, '1200000.00', { number: '002043' });
  await createDebtor(owner, 'Mohammed Abu Ghazaleh', '12345.00');
  await createDebtor(owner, 'محمد عبد الرحمن الخطيب للمقاولات', '11050.50');
  await createDebtor(owner, 'Sami Odeh', '300.00');
  await createDebtor(recorder, 'Sami Odeh', '75.00');
  return owner;
}

test.describe('books', () => {
  test('categories, corrections and merges', async ({ startApp, apiUrl }) => {
    const app = await startApp(await createShop(apiUrl));
    await app.waitForText(/^Mansour/);
    await app.captureScene('books-ledger');
    await app.tapButtons('ledger:merge.review');
    await app.captureScene('books-merge');
    await app.tapButtons('common:back', /^Mansour/);
    await app.captureScene('books-customer');
    await app.tapButtons('ledger:addEntry.payment');
    await app.tapDigits('2000');
    await app.captureScene('books-payment');
    await app.selectOption('ledger:quickEntry.other');
    await app.captureScene('books-other');
    await app.tapButtons('entries:categories.return', 'ledger:quickEntry.save.return');
    await app.tapButtons(/Invoice 20431/, 'ledger:entry.correct');
    await app.tapDigits('8262');
    await app.captureScene('books-correction');
    await app.tapButtons('ledger:quickEntry.save.correction');
    await app.waitForText('ledger:entry.earlierValues');
    await app.captureScene('books-corrected');
  });

  test('search, similar customers and the Daybook', async ({ startApp, apiUrl }) => {
    const app = await startApp(await createShop(apiUrl));
    await app.fillField('ledger:search.label', '2043');
    await app.waitForText(/Invoice/);
    await app.captureScene('books-search');
    await app.openTab('activity');
    await app.captureScene('books-activity');
    await app.tapButtons('activity:filters.title');
    await app.captureScene('books-activity-filters');
    await app.tapButtons('common:done');
    await app.selectOption('daybook:title');
    await app.captureScene('books-daybook');
    await app.tapButtons(/^Yusuf/);
    await app.captureScene('books-daybook-member');
    await app.tapButtons('common:back');
    await app.captureScene('books-daybook-scrolled', { isScrolled: true });
    await app.tapButtons('daybook:previousDay');
    await app.captureScene('books-daybook-empty');
    await app.openTab('ledger');
    await app.fillField('ledger:search.label', 'Sammi Odeh');
    await app.tapButtons('ledger:search.addCustomer');
    await app.captureScene('books-similar');
  });
});
