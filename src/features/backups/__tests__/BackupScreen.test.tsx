import { fireEvent, screen } from '@testing-library/react-native';

import { WORKBOOK_MIME_TYPE } from '@/shared/downloads';
import {
  buildCustomerWrite,
  buildProfile,
  flushUpdates,
  pressButton,
  pressControl,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { BackupSettingsRow } from '../components/BackupSettingsRow';
import { BackupScreen } from '../screens/BackupScreen';

const EMPTY_STATUS = { succeededAt: null, failure: null, failedAt: null, nextBackupOn: null };
const WEEKLY = { backupFrequency: 'weekly', backupEmail: 'books@dueleaf.example' } as const;

function renderBackup({ routes, ...options }: RenderOptions = {}) {
  return renderScreen(BackupScreen, {
    ...options,
    routes: {
      'GET /backup/status': EMPTY_STATUS,
      'PATCH /business': buildProfile().business,
      ...routes,
    },
  });
}

async function saveWeeklySchedule(address: string) {
  await pressControl('radio', 'Weekly');
  fireEvent.changeText(screen.getByLabelText('Email address'), address);
  await pressButton('Save');
}

function respondWithFile(contentType: string) {
  return () => new Response('content', { headers: { 'Content-Type': contentType } });
}

describe('schedule', () => {
  test('saves the frequency and the normalized address', async () => {
    const { server } = await renderBackup();

    await saveWeeklySchedule(' Books@Dueleaf.example\u200f ');

    expect(server.getRequests('PATCH /business')).toMatchObject([{ body: WEEKLY }]);
  });

  test('saves an unknown address with the code that was sent to it', async () => {
    const { server } = await renderBackup({
      routes: {
        'PATCH /business': respondWithError(422, 'code_required'),
        'POST /auth/code': () => undefined,
      },
    });
    await saveWeeklySchedule(WEEKLY.backupEmail);

    fireEvent.changeText(await screen.findByTestId('otp_input_0'), '048213');
    await flushUpdates();

    expect(server.getRequests('PATCH /business')[1].body).toEqual({
      ...WEEKLY,
      backupEmailCode: '048213',
    });
  });

  test('refuses an invalid address', async () => {
    await renderBackup();

    await saveWeeklySchedule('books');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  });

  test('switches off without changing the address', async () => {
    const { server } = await renderBackup({ business: WEEKLY });
    await pressControl('radio', 'Off');

    await pressButton('Save');

    expect(server.getRequests('PATCH /business')[0]?.body).toEqual({ backupFrequency: 'off' });
  });

  test('shows a failed save', async () => {
    await renderBackup({
      routes: { 'PATCH /business': respondWithError(503, 'service_unavailable') },
    });

    await saveWeeklySchedule(WEEKLY.backupEmail);

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });

  test('keeps the address after a failed save', async () => {
    await renderBackup({
      routes: { 'PATCH /business': respondWithError(503, 'service_unavailable') },
    });

    await saveWeeklySchedule(WEEKLY.backupEmail);

    expect(screen.getByDisplayValue(WEEKLY.backupEmail)).toBeOnTheScreen();
  });

  test('asks before discarding a change', async () => {
    const { services } = await renderBackup();
    await pressControl('radio', 'Daily');

    await pressButton('Back');

    expect(services.dialogs.confirm).toHaveBeenCalled();
  });

  test('switches off without a subscription', async () => {
    const { server } = await renderBackup({
      business: { ...WEEKLY, subscriptionStatus: 'expired' },
    });
    await pressControl('radio', 'Off');

    await pressButton('Save');

    expect(server.getRequests('PATCH /business')[0]?.body).toEqual({ backupFrequency: 'off' });
  });

  test('opens the paywall when the subscription has expired', async () => {
    const { getCurrentRoute } = await renderBackup({ business: { subscriptionStatus: 'expired' } });

    await pressControl('radio', 'Daily');

    expect(getCurrentRoute().name).toBe('Paywall');
  });
});

describe('status', () => {
  test('shows the last success in business time', async () => {
    const status = { ...EMPTY_STATUS, succeededAt: '2020-03-15T22:01:00Z' };

    await renderBackup({ routes: { 'GET /backup/status': status } });

    expect(await screen.findByText('Last sent: 16 Mar 2020, 00:01')).toBeOnTheScreen();
  });

  test('says that the workbook was too large to email', async () => {
    const status = {
      ...EMPTY_STATUS,
      failure: 'too_large',
      failedAt: '2020-03-15T22:01:00Z',
      nextBackupOn: '2020-03-23',
    };

    await renderBackup({ business: WEEKLY, routes: { 'GET /backup/status': status } });

    expect(await screen.findByText(/too large to email/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares the workbook, also when the subscription has expired', async () => {
    const { services } = await renderBackup({
      business: { subscriptionStatus: 'expired' },
      routes: { 'GET /backup': respondWithFile(WORKBOOK_MIME_TYPE) },
    });

    await pressButton('Export now');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: expect.stringMatching(/^Dueleaf-[\d-]{10}\.xlsx$/) }),
    );
  });

  test('treats the page of a captive portal as no connection', async () => {
    await renderBackup({ routes: { 'GET /backup': respondWithFile('text/html') } });

    await pressButton('Export now');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });

  test('warns that unsent writes are not in the workbook', async () => {
    await renderBackup({ writes: [buildCustomerWrite()] });

    expect(screen.getByText(/will not be in the file/)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await renderBackup({ isOffline: true });

    expect(screen.getByRole('button', { name: 'Export now' })).toBeDisabled();
  });
});

test('the row in Settings shows a failed backup', async () => {
  const status = { ...EMPTY_STATUS, failure: 'delivery_failed' };

  await renderScreen(BackupSettingsRow, {
    business: WEEKLY,
    routes: { 'GET /backup/status': status },
  });

  expect(await screen.findByText('The last backup failed')).toBeOnTheScreen();
});
