import { screen } from '@testing-library/react-native';

import type { Draft } from '@/features/drafts';
import type { Schemas } from '@/shared/api';
import {
  buildCustomerRow,
  buildDraft,
  buildLedgerBody,
  flushUpdates,
  listStoredKeys,
  pressButton,
  pressControl,
  renderScreen,
  respondWithError,
  selectDate,
  typeText,
  type RenderOptions,
} from '@/shared/testing';

import { buildEmptyLine, type DraftLine } from '../model/reviewLine';
import { ImportReviewScreen } from '../screens/ImportReviewScreen';

const APPROVE_ROUTE = 'POST /drafts/{id}/approve';

function buildLine(name: string, fields: Partial<DraftLine> = {}): DraftLine {
  return { ...buildEmptyLine(name), name, amount: '100.00', ...fields };
}

async function renderReview(
  options: RenderOptions = {},
  { lines = [buildLine('Sam'), buildLine('Dana')], ...fields }: Partial<Draft> = {},
) {
  const draft = buildDraft({}, { id: 'draft-1', lines, lineCount: lines.length, ...fields });
  const result = await renderScreen(ImportReviewScreen, {
    params: { draftId: draft.id },
    ...options,
    routes: {
      'GET /drafts/{id}': draft,
      [APPROVE_ROUTE]: { id: 'approval-1', revision: 2 },
      ...options.routes,
    },
  });

  async function importLines() {
    await pressButton('Import checked');
    return result.server.getRequests(APPROVE_ROUTE)[0]?.body as Schemas['DraftApproval'];
  }
  return { ...result, importLines };
}

describe('the request', () => {
  test('leaves out an unchecked line', async () => {
    const { importLines } = await renderReview();

    await pressControl('checkbox', 'Sam');

    expect((await importLines()).lines).toMatchObject([{ name: 'Dana', amount: '100.00' }]);
  });

  test('has the corrected amount', async () => {
    const { importLines } = await renderReview();

    await typeText('Amount for Sam', '٤٧٫٥');

    expect((await importLines()).lines?.[0]?.amount).toBe('47.50');
  });

  test('has a negative amount for a payment', async () => {
    const { importLines } = await renderReview();
    await pressButton(/^Sam/);

    await pressControl('radio', 'Payment');

    expect((await importLines()).lines?.[0]?.amount).toBe('-100.00');
  });

  test('matches a corrected name to its customer', async () => {
    const customer = buildCustomerRow({ name: 'José' });
    const { importLines } = await renderReview({ customers: [customer] });
    await pressButton(/^Sam/);

    await typeText('Name', 'jose');

    expect((await importLines()).lines?.[0]?.matchedCustomerId).toBe(customer.id);
  });

  test('has the chosen suggestion', async () => {
    const customer = buildCustomerRow({ name: 'Sami' });
    const lines = [buildLine('Sam', { suggestedCustomerIds: [customer.id] })];
    const { importLines } = await renderReview({ customers: [customer] }, { lines });
    await pressButton(/^Sam/);

    await pressControl('radio', 'Sami');

    expect((await importLines()).lines?.[0]?.matchedCustomerId).toBe(customer.id);
  });

  test('has an added line', async () => {
    const { importLines } = await renderReview();

    await pressButton('Add a line');
    await typeText('Name', 'Nour');
    await typeText('Amount for Nour', '80');

    expect((await importLines()).lines?.[0]).toMatchObject({ name: 'Nour', amount: '80.00' });
  });

  test('has the chosen date', async () => {
    const { importLines, services } = await renderReview();
    await selectDate(services, 'Dated today', '2024-05-01');

    expect((await importLines()).occurredOn).toBe('2024-05-01');
  });
});

describe('a customer with a balance', () => {
  const customers = [buildCustomerRow({ name: 'Sam', balance: '100.00' })];

  test('is left out by "Tick all lines"', async () => {
    await renderReview({ customers });
    await pressControl('checkbox', 'Dana');

    await pressControl('checkbox', 'Tick all lines');

    expect(screen.getByRole('checkbox', { name: 'Dana' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Sam' })).not.toBeChecked();
  });

  test('cancels a check that was made before the balance appeared', async () => {
    const lines = [buildLine('Sam', { checked: false })];
    const { server, syncNow } = await renderReview({}, { lines });
    await pressControl('checkbox', 'Sam');
    server.routes['GET /ledger'] = buildLedgerBody({ revision: 2, customers });

    await syncNow();

    expect(screen.getByRole('checkbox', { name: 'Sam' })).not.toBeChecked();
  });

  test('is imported once the owner checks the line', async () => {
    const { importLines } = await renderReview({ customers });

    await pressControl('checkbox', 'Sam');

    expect((await importLines()).lines?.[0]?.reviewReason).toBe('has_balance');
  });
});

describe('an import stops', () => {
  test('at an invalid amount', async () => {
    const { importLines } = await renderReview();
    await typeText('Amount for Sam', '18.375');

    expect(await importLines()).toBeUndefined();
    expect(screen.getByText(/Amounts have two decimals/)).toBeOnTheScreen();
  });

  test('at a name that two customers have', async () => {
    const customers = [buildCustomerRow({ name: 'Sam' }), buildCustomerRow({ name: 'Sam' })];
    const { importLines } = await renderReview({ customers });

    expect(await importLines()).toBeUndefined();
  });

  test('at a hard limit, and names the customer', async () => {
    const customer = buildCustomerRow({ name: 'Dana', limitAmount: '99.00', limitMode: 'block' });
    const { importLines } = await renderReview({ customers: [customer] });

    await importLines();

    expect(screen.getByText(/Limit reached for Dana/)).toBeOnTheScreen();
  });

  test('at the line that the server refuses', async () => {
    const error = { code: 'already_imported', message: '', recordId: 'Dana' };
    const routes = { [APPROVE_ROUTE]: () => Response.json(error, { status: 409 }) };
    const { importLines } = await renderReview({ routes });

    await importLines();

    expect(screen.getByText(/Dana: Another import/)).toBeOnTheScreen();
  });

  test('when the owner goes back to the flagged lines', async () => {
    const flaggedLine = buildLine('Dana', {
      checked: false,
      needsReview: true,
      reviewReason: 'low_confidence',
    });
    const lines = [buildLine('Sam'), flaggedLine];
    const { importLines, services } = await renderReview({}, { lines });
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

    expect(await importLines()).toBeUndefined();
  });
});

describe('edits', () => {
  test('are stored at once', async () => {
    await renderReview();

    await typeText('Amount for Sam', '75');

    expect(await listStoredKeys('importEdits')).toHaveLength(1);
  });

  test('are erased by the import', async () => {
    const { importLines } = await renderReview();
    await typeText('Amount for Sam', '75');

    await importLines();

    expect(await listStoredKeys('importEdits')).toEqual([]);
  });

  test('survive the end of the session', async () => {
    const { server, syncNow } = await renderReview();
    await typeText('Amount for Sam', '75');
    server.routes['GET /ledger'] = respondWithError(401, 'unauthenticated');

    await syncNow();
    await flushUpdates();

    expect(await listStoredKeys('importEdits')).toHaveLength(1);
  });
});

test('a search hides lines without leaving them out of the import', async () => {
  const lines = Array.from({ length: 31 }, (_, index) => buildLine(`Customer ${index}`));
  const { importLines } = await renderReview({}, { lines });

  await typeText('Search', '30');

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect((await importLines()).lines).toHaveLength(31);
});

test('only a window of 10,000 lines is mounted', async () => {
  const lines = Array.from({ length: 10_000 }, (_, index) => buildLine(`Customer ${index}`));

  await renderReview({}, { lines });

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
});

test.each<[Partial<Draft>, RegExp]>([
  [{ isProcessing: true }, /Reading the names/],
  [{ status: 'approved' }, /Already imported/],
  [{ errorCode: 'row_misaligned', errorDetail: { rowNumber: 7 } }, /Row 7 has an extra comma/],
])('a draft with %j says so', async (fields, expectedText) => {
  await renderReview({}, { lines: [], ...fields });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
