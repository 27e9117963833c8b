import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WORKBOOK_MIME_TYPE } from '@/shared/downloads';
import { buildCustomerWrite, renderScreen } from '@/shared/testing';

import { PeriodReportScreen } from '../screens/PeriodReportScreen';

const TOTALS = {
  openingBalance: '1000.00',
  sales: '0.00',
  collected: '800.00',
  adjustments: '-85.00',
  adjustmentsByCategory: { return: '-120.00', fee: '35.00' },
  closingBalance: '115.00',
};
const ITEM = { ...TOTALS, openingBalance: '640.00', customerId: 'samir', customerName: 'Samir' };

function renderReport({ items = [ITEM], ...options }: Record<string, unknown> = {}) {
  return renderScreen(PeriodReportScreen, {
    params: { month: '2026-02-01' },
    routes: {
      'GET /reports/period': { totals: TOTALS, items },
      'GET /reports/period/workbook': () =>
        new Response('PK', { headers: { 'Content-Type': WORKBOOK_MIME_TYPE } }),
    },
    ...options,
  });
}

test('adjustments are listed by category, with their signs', async () => {
  await renderReport();

  expect(await screen.findByText(/−₪120.00/)).toBeOnTheScreen();
  expect(screen.getByText(/\+₪35.00/)).toBeOnTheScreen();
  expect(screen.queryByText('Write-offs')).not.toBeOnTheScreen();
});

test("a row opens the customer's own figures", async () => {
  await renderReport();

  fireEvent.press(await screen.findByRole('button', { name: /Samir/ }));

  expect(await screen.findByText('₪640.00')).toBeOnTheScreen();
});

test('another period is requested with its first and last day', async () => {
  const { server } = await renderReport();

  fireEvent.press(await screen.findByRole('button', { name: 'Previous month' }));

  await screen.findByText('Samir');
  expect(server.getRequests('GET /reports/period').at(-1)?.query).toEqual({
    from: '2026-01-01',
    to: '2026-01-31',
  });
});

test('sharing hands the workbook of the period to the share sheet', async () => {
  const { services, server } = await renderReport();
  await screen.findByText('Samir');

  fireEvent.press(screen.getByRole('button', { name: 'Share as Excel' }));

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Dueleaf-2026-02-01_2026-02-28.xlsx' }),
    ),
  );
  expect(server.getRequests('GET /reports/period/workbook')[0]?.query).toEqual({
    from: '2026-02-01',
    to: '2026-02-28',
  });
});

test('the screen says that pending changes are not counted', async () => {
  await renderReport({ writes: [buildCustomerWrite()] });

  expect(await screen.findByText(/pending sync are not counted/)).toBeOnTheScreen();
});

test('a period without figures has nothing to share', async () => {
  await renderReport({ items: [] });

  expect(await screen.findByText('Nothing in this period')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share as Excel' })).toBeDisabled();
});

test('offline, the screen says that it needs a connection', async () => {
  await renderReport({ isOffline: true });

  expect(await screen.findByText('Up-to-date figures need a connection.')).toBeOnTheScreen();
});
