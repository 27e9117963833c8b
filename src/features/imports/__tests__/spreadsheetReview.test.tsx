import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { Draft } from '@/features/drafts';
import {
  buildCustomerRow,
  buildDraft,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
  type RenderOptions,
} from '@/shared/testing';

import type { Mapping, Preview } from '../model/mapping';
import { buildEmptyLine, type DraftLine } from '../model/reviewLine';
import { ImportReviewScreen } from '../screens/ImportReviewScreen';

const MAPPING_ROUTE = 'POST /drafts/{id}/mapping';
const APPROVE_ROUTE = 'POST /drafts/{id}/approve';

const mapping: Mapping = {
  sheetIndex: 0,
  headerRowNumber: 1,
  rowKind: 'balance',
  columnRoles: ['name', null, 'amount', 'side'],
  dateOrder: 'day_first',
  creditValues: [],
  voidValues: [],
  alreadyDeducted: null,
};

const preview: Preview = {
  sheetNames: ['May', 'June'],
  headerCandidates: [{ number: 1, text: 'Account' }],
  columns: [
    { header: 'Account', cells: ['Sam'], values: [] },
    { header: 'Opening', cells: ['40'], values: [] },
    { header: 'Closing', cells: ['100'], values: [] },
    { header: 'SH', cells: ['Soll'], values: ['Soll', 'Haben'] },
  ],
  rowCount: 1,
  voidRowCount: 0,
  customerCount: 1,
  total: '100.00',
  fileTotal: null,
  questions: [{ code: 'unused_amounts', columnIndex: 1, text: null }],
};

function buildLine(fields: Partial<DraftLine> = {}): DraftLine {
  return { ...buildEmptyLine('line-1'), name: 'Sam', amount: '100.00', ...fields };
}

async function renderSheet(fields: Partial<Draft>, options: RenderOptions = {}) {
  const draft = buildDraft(
    {},
    { rawKind: 'spreadsheet', mapping, preview, lines: [buildLine()], lineCount: 1, ...fields },
  );
  const result = await renderScreen(ImportReviewScreen, {
    params: { draftId: draft.id },
    ...options,
    routes: {
      'GET /drafts/{id}': draft,
      [MAPPING_ROUTE]: { ...draft, needsMapping: false },
      [APPROVE_ROUTE]: { id: 'approval-1', revision: 2 },
    },
  });
  const getBody = (route: typeof MAPPING_ROUTE | typeof APPROVE_ROUTE) =>
    result.server.getRequests(route)[0]?.body;
  return { ...result, getBody };
}

describe('checking the columns', () => {
  test('says why it asks', async () => {
    await renderSheet({ needsMapping: true });

    expect(screen.getByText(/The amounts under .*Opening.* are not used/)).toBeOnTheScreen();
  });

  test('quotes a title that it cannot explain', async () => {
    const question = { code: 'unread_text', columnIndex: null, text: 'What I owe' } as const;

    await renderSheet({ needsMapping: true, preview: { ...preview, questions: [question] } });

    expect(screen.getByText(/The file also says .*What I owe/)).toBeOnTheScreen();
  });

  test('returns to the lines on the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSheet({});
    await pressButton('Check the columns');

    act(() => void addListener.mock.lastCall?.[1]());

    expect(screen.getByRole('checkbox', { name: 'Sam' })).toBeOnTheScreen();
  });

  test('takes one tap if the proposal is right', async () => {
    await renderSheet({ needsMapping: true });

    await pressButton('Review 1 line');

    expect(screen.getByRole('checkbox', { name: 'Sam' })).toBeChecked();
  });

  test('moves the balance to the chosen column', async () => {
    const { getBody } = await renderSheet({ needsMapping: true });
    await pressButton('Opening: Not used');

    await pressControl('radio', /^Balance/);

    expect(getBody(MAPPING_ROUTE)).toMatchObject({
      isPreview: true,
      mapping: { columnRoles: ['name', 'amount', null, 'side'] },
    });
  });

  test('marks a value as void', async () => {
    const { getBody } = await renderSheet({ needsMapping: true });
    await pressButton(/^Haben/);

    await pressControl('radio', 'Leave the row out');

    expect(getBody(MAPPING_ROUTE)).toMatchObject({ mapping: { voidValues: ['Haben'] } });
  });

  test('leaves the roles of another sheet to the server', async () => {
    const { getBody } = await renderSheet({ needsMapping: true });
    await pressButton(/^Sheet/);

    await pressControl('radio', 'June');

    expect(getBody(MAPPING_ROUTE)).toHaveProperty('mapping', { sheetIndex: 1 });
  });

  test('requires the answer whether cheques are deducted', async () => {
    await renderSheet({ needsMapping: true, mapping: { ...mapping, rowKind: 'cheque' } });

    expect(screen.getByRole('button', { name: 'Review 1 line' })).toBeDisabled();
  });

  test('asks before it replaces edited lines', async () => {
    const { getBody, services } = await renderSheet({});
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);
    await typeText('Amount for Sam', '70');
    await pressButton('Check the columns');
    await pressButton(/^Sheet/);

    await pressControl('radio', 'June');

    expect(getBody(MAPPING_ROUTE)).toBeUndefined();
  });
});

test("a total that differs from the file's is pointed out", async () => {
  await renderSheet({ preview: { ...preview, fileTotal: '130.00' } });

  expect(screen.getByText(/but the file’s total is .*130\.00/)).toBeOnTheScreen();
});

test('a repeated import shows the earlier date', async () => {
  await renderSheet({ lines: [buildLine({ importedOn: '2024-03-05', checked: false })] });

  expect(screen.getByText(/^Already imported on .*5 Mar/)).toBeOnTheScreen();
});

test.each<Partial<DraftLine>>([{ importedOn: '2024-03-05' }, { reviewReason: 'possible_total' }])(
  '"Tick all lines" skips a line with %o',
  async (fields) => {
    await renderSheet({ lines: [buildLine({ checked: false, needsReview: true, ...fields })] });

    await pressControl('checkbox', 'Tick all lines');

    expect(screen.getByRole('checkbox', { name: 'Sam' })).not.toBeChecked();
  },
);

test('an imported line that is checked by itself is sent as confirmed', async () => {
  const lines = [buildLine({ importedOn: '2024-03-05', checked: false })];
  const { getBody } = await renderSheet({ lines });
  await pressControl('checkbox', 'Sam');

  await pressButton('Import checked');

  expect(getBody(APPROVE_ROUTE)).toMatchObject({ lines: [{ reviewReason: 'already_imported' }] });
});

test("a debtor's cheque is sent with its corrected number", async () => {
  const lines = [buildLine({ kind: 'cheque', bank: 'Leumi', dueDate: '2027-05-01' })];
  const customers = [buildCustomerRow({ name: 'Sam', balance: '800.00' })];
  const { getBody } = await renderSheet({ lines }, { customers });
  await pressButton(/^Sam/);
  await typeText('Cheque number', '000417');

  await pressButton('Import checked');

  expect(getBody(APPROVE_ROUTE)).toMatchObject({
    lines: [{ kind: 'cheque', chequeNumber: '000417' }],
  });
});

test("a cheque's photo is offered as a cheque", async () => {
  await renderSheet({ documentType: 'cheque', mapping: null, lines: [], lineCount: 0 });

  expect(screen.getByRole('button', { name: 'Open the cheque' })).toBeOnTheScreen();
});
