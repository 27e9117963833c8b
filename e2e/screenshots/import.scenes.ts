import { test } from './support/fixtures';
import type { SceneDriver } from './support/SceneDriver';
import { chooseCsv, chooseFixture, RECOGNITION_TIMEOUT } from '../support/files';

const BALANCES = {
  en: `Account,Opening,Closing,D/C
Daniel Foster,400.00,"1,250.50",D
Corner Bakery,0.00,600.00,D
Miriam Golan,90.00,35.00,C
Total,,"1,815.50",`,
  ar: `الحساب,سابق,الرصيد,الجهة
سامي خليل,400.00,"1,250.50",لنا
مخبز الأمل,0.00,600.00,لنا
ليلى منصور,90.00,35.00,علينا
المجموع,,"1,885.50",`,
  he: `חשבון,פתיחה,יתרה,צד
דנה לוי,400.00,"1,250.50",ח
מוסך הצפון,0.00,600.00,ח
מרים גולן,-90.00,35.00,ז`,
};

const CHEQUES = `Customer,Cheque No,Bank,Due date,Amount
Daniel Foster,000417,Leumi,15/5/2031,6000
Corner Bakery,,Arab Bank,15/6/2031,4200`;

const REVIEW_BUTTON = /^(Review|مراجعة|בדיקת) .*(lines|أسطر|سطرين|שורות)$/;

const getFileButton = (app: SceneDriver) => app.getControl('button', 'imports:start.chooseFile');

async function uploadCsv(app: SceneDriver, text: string) {
  await chooseCsv(getFileButton(app), text);
  await app.getControl('button', REVIEW_BUTTON).waitFor(RECOGNITION_TIMEOUT);
}

test.describe('import', () => {
  test('balances, twice', async ({ startApp, owner, language }) => {
    const app = await startApp(owner);
    await app.tapButtons('assistant:composer.import');
    await uploadCsv(app, BALANCES[language]);
    await app.captureScene('import-columns');
    await app.tapButtons(/^(Opening|سابق|פתיחה):/);
    await app.captureScene('import-column-role');
    await app.tapButtons('common:close');
    await app.captureScene('import-columns-result', { isScrolled: true });
    await app.tapButtons(REVIEW_BUTTON);
    await app.waitForText('imports:review.fileTitle');
    await app.captureScene('import-file-total');
    await app.tapButtons('imports:review.import');
    await app.waitForText('imports:recent.title');
    await app.captureScene('import-recent', { isScrolled: true });
    await uploadCsv(app, BALANCES[language]);
    await app.tapButtons(REVIEW_BUTTON);
    await app.waitForText('imports:repeat.message');
    await app.captureScene('import-repeated');
  });

  test('cheques', async ({ startApp, owner }) => {
    const app = await startApp(owner);
    await app.tapButtons('assistant:composer.import');
    await uploadCsv(app, CHEQUES);
    await app.captureScene('import-cheque-columns');
    await app.selectOption('imports:deduction.yes');
    await app.tapButtons(REVIEW_BUTTON, /^Corner Bakery/);
    await app.captureScene('import-cheque-line');
    await app.tapButtons('common:back');
    await chooseFixture(app.getControl('button', 'media:takePhoto'), 'photos/cheque.jpg');
    await app.getControl('button', 'imports:status.cheque.open').waitFor(RECOGNITION_TIMEOUT);
    await app.captureScene('import-cheque-photo');
    await app.tapButtons('imports:status.cheque.open');
    await app.waitForText('assistant:card.approve');
  });
});
