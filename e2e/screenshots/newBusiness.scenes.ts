import { test } from './support/fixtures';
import { createCustomer, createDebtor, getDate } from '../support/api';
import { chooseFixture, RECOGNITION_TIMEOUT } from '../support/files';

test.describe('new business', () => {
  test('empty screens', async ({ startApp, owner }) => {
    const app = await startApp(owner);
    await app.waitForText('ledger:empty.title');
    await app.captureScene('ledger-empty');
    await app.tapButtons('insights:title');
    await app.captureScene('insights-empty');
    await app.tapButtons('common:back', 'reminders:collection.title');
    await app.captureScene('collection-empty');
    await app.tapButtons('common:back');
    for (const tab of ['activity', 'assistant', 'cheques'] as const) {
      await app.openTab(tab);
      await app.captureScene(`${tab}-empty`);
    }
    await app.tapButtons('cheques:add');
    await app.captureScene('cheque-form-empty');
  });

  test('first customer', async ({ startApp, owner }) => {
    const app = await startApp(owner);
    await app.tapButtons('ledger:addCustomer', 'common:save');
    await app.captureScene('customer-form-invalid');
    await app.fillField('common:name', 'Sam');
    await app.fillField('ledger:customerForm.limit', '500');
    await app.captureScene('customer-form-scrolled', { isScrolled: true });
    await app.tapButtons('common:save');
    await app.waitForText('ledger:history.emptyTitle');
    await app.captureScene('customer-empty');
    await app.tapButtons('ledger:addEntry.debt');
    await app.tapDigits('750');
    await app.captureScene('quick-entry-over-limit');
    await app.tapButtons('ledger:quickEntry.save.sale', 'entries:limit.saveAnyway');
    await app.captureScene('customer-saved-debt');
  });

  test('first cheques', async ({ startApp, owner }) => {
    await createCustomer(owner, { name: 'Sam' });
    const app = await startApp(owner);
    await app.tapButtons(/^Sam/, 'cheques:add', 'cheques:form.save');
    await app.captureScene('cheque-form-invalid');
    await app.fillField('common:amount', '1500');
    await app.fillField('common:bank', 'Leumi');
    await app.fillField('common:chequeNumber', '000998');
    await app.pickDate('common:dueDate', getDate(30));
    await app.toggleSwitch('cheques:form.series');
    await app.fillField('cheques:form.chequeCount', '3');
    await app.captureScene('cheque-form-series');
    await app.tapButtons('cheques:form.review');
    await app.captureScene('cheque-series');
  });

  test('notebook import', async ({ startApp, owner, language }) => {
    const app = await startApp(owner);
    await app.tapButtons('assistant:composer.import');
    await app.captureScene('import');
    const cameraButton = app.getControl('button', 'media:takePhoto');
    await chooseFixture(cameraButton, `photos/notebook-${language}.jpg`);
    await app.getControl('checkbox', /./).waitFor(RECOGNITION_TIMEOUT);
    await app.captureScene('import-page');
    await app.tapButtons('common:back');
    const fileButton = app.getControl('button', 'imports:start.chooseFile');
    await chooseFixture(fileButton, 'spreadsheets/balances.csv');
    await app.getControl('checkbox', /./).waitFor(RECOGNITION_TIMEOUT);
    await app.captureScene('import-file');
    await app.tapButtons(/Daniel Foster/);
    await app.captureScene('import-line');
  });

  test('first message', async ({ startApp, owner }) => {
    const app = await startApp(owner);
    await app.openTab('assistant');
    await app.tapButtons('assistant:empty.examples.debt', 'common:send');
    await app.waitForText('assistant:card.approve');
    await app.tapButtons('assistant:composer.record');
    await app.captureScene('assistant-recording');
  });

  test('voice notes', async ({ startApp, owner }) => {
    for (const name of ['Sam Carter', 'Sam Jones', 'Samir Mansour', 'Samira Haddad']) {
      await createCustomer(owner, { name });
    }
    const app = await startApp(owner);
    const sendButton = app.getControl('button', 'assistant:composer.sendRecording');
    await app.openTab('assistant');
    await app.tapButtons('assistant:composer.record');
    await chooseFixture(sendButton, 'voice/sam-took-250.ogg');
    await app.getControl('radio', /^Sam Carter/).waitFor(RECOGNITION_TIMEOUT);
    await app.captureScene('assistant-voice-suggestions');
    await app.getControl('radio', 'assistant:customer.create').click();
    await app.captureScene('assistant-voice-new-customer');
    await app.tapButtons('assistant:composer.record');
    await chooseFixture(sendButton, 'voice/sam-is-coming-at-two.ogg');
    await app.getControl('radio', 'common:debt').waitFor(RECOGNITION_TIMEOUT);
    await app.captureScene('assistant-voice-unheard');
  });

  test('photo and undo', async ({ startApp, owner }) => {
    await createDebtor(owner, 'Sam', '1500.00');
    const app = await startApp(owner);
    await app.tapButtons(/^Sam/, 'common:debt', 'attachments:attach');
    await app.captureScene('entry-photo-menu');
    await chooseFixture(app.getControl('button', 'media:takePhoto'), 'photos/cheque.jpg');
    await app.waitForText('attachments:attachedBy');
    await app.captureScene('entry-photo', { isScrolled: true });
    await app.tapButtons('media:openPhoto');
    await app.captureScene('entry-photo-viewer');
    await app.tapButtons('common:back', 'common:undo', 'entries:undo.confirm');
    await app.waitForText('ledger:entry.undoneBy');
    await app.captureScene('entry-undone');
  });

  test('WhatsApp link and app lock', async ({ startApp, owner, page }) => {
    // Linking opens a window on wa.me.
    await page.addInitScript(() => (window.open = () => null));
    const app = await startApp(owner);
    await app.openTab('settings');
    await app.tapButtons('assistant:whatsapp.title', 'assistant:whatsapp.link');
    await app.waitForText('assistant:whatsapp.waiting');
    await app.captureScene('whatsapp-code');
    await app.tapButtons('common:back');
    await app.toggleSwitch('settings:lock.label');
    await app.tapButtons('common:continue');
    await page.reload();
    await page.getByRole('alertdialog').waitFor();
    await app.tapButtons('common:cancel');
    await app.captureScene('app-lock');
  });
});
