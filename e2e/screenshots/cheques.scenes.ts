import { createCheque, createCustomer, getDate } from '../support/api';
import { setFontScale } from '../support/fontScale';
import { DEMO_OWNER, test } from './support/fixtures';

test.describe('cheque steps', () => {
  test('list, menu and sheets', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.openTab('cheques');
    await app.captureScene('cheques-by-location');
    await app.tapButtons('cheques:selection.start');
    await app.getControl('checkbox', 'cheques:selection.group').tap();
    await app.tapButtons(/000418/);
    await app.captureScene('cheques-selection');
    await app.tapButtons('cheques:selection.end', 'cheques:bounce.action');
    await app.selectOption('cheques:bounce.reasons.no_funds');
    await app.fillField('cheques:bounce.fee', '35');
    await app.captureScene('cheque-bounce');
    await app.tapButtons('common:close', 'cheques:moreActions');
    await app.captureScene('cheque-menu');
    await app.tapButtons('cheques:correct.action');
    await app.waitForText('cheques:correct.save');
    await app.captureScene('cheque-correction');
    await app.tapButtons('common:back', /0010045/, 'cheques:moreActions', 'cheques:endorse.action');
    await app.waitForText('cheques:endorse.hint');
    await app.captureScene('cheque-endorsement');
  });

  test('replaced cheque', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.openTab('cheques');
    await app.selectOption('cheques:tabs.bounced');
    await app.tapButtons(/0004470/);
    await app.captureScene('cheque-replaced');
    await app.captureScene('cheque-timeline', { isScrolled: true });
  });

  test('large text', async ({ startApp, page, owner }) => {
    const customerId = await createCustomer(owner, { name: 'Sam' });
    await createCheque(owner, customerId, '1234567.89', { dueDate: getDate() });
    await createCheque(owner, customerId, '1234567.89');
    await setFontScale(page, 2);
    const app = await startApp(owner);
    await app.openTab('cheques');
    await app.waitForText('cheques:tags.duplicate');
    await app.captureScene('cheques-large-text', { isScrolled: true });
    await app.openTab('ledger');
    await app.tapButtons(/^Sam/, 'cheques:add');
    await app.fillField('common:amount', '1234567.89');
    await app.fillField('common:bank', 'Leumi');
    await app.fillField('common:chequeNumber', '000998');
    await app.pickDate('common:dueDate', getDate(30));
    await app.captureScene('cheque-form-large-text');
    await app.toggleSwitch('cheques:form.series');
    await app.fillField('cheques:form.chequeCount', '12');
    await app.tapButtons('cheques:form.review');
    await app.captureScene('cheque-series-large-text', { isScrolled: true });
  });
});
