import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomerWrite, flushUpdates, refuse, renderScreen } from '@/shared/testing';
import type { DeviceOptions } from '@/shared/testing/prepareDevice';

import { WORKBOOK_MIME_TYPE } from '../api/useExportWorkbook';
import { BackupScreen } from '../screens/BackupScreen';

const EMPTY_STATUS = { succeededAt: null, failure: null, failedAt: null, nextBackupOn: null };
const WEEKLY = { backupFrequency: 'weekly', backupEmail: 'books@dueleaf.example' } as const;

function renderBackup({ routes, ...options }: DeviceOptions = {}) {
  return renderScreen(BackupScreen, {
    ...options,
    routes: { 'GET /backup/status': EMPTY_STATUS, 'PATCH /business': {}, ...routes },
  });
}

async function pressControl(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

async function saveWeeklySchedule(address: string) {
  await pressControl('Weekly', 'radio');
  fireEvent.changeText(screen.getByLabelText('Email address'), address);
  await pressControl('Save');
}

function respondWithFile(contentType: string) {
  return () => new Response('content', { headers: { 'Content-Type': contentType } });
}

describe('schedule', () => {
  it('saves the frequency and the normalized address', async () => {
    const { server } = await renderBackup();

    await saveWeeklySchedule(' Books@Dueleaf.example\u200f ');

    expect(server.getRequests('PATCH /business')).toMatchObject([{ body: WEEKLY }]);
  });

  it('refuses an invalid address', async () => {
    await renderBackup();

    await saveWeeklySchedule('books');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  });

  it('switches off without changing the address', async () => {
    const { server } = await renderBackup({ business: WEEKLY });
    await pressControl('Off', 'radio');

    await pressControl('Save');

    expect(server.getRequests('PATCH /business')[0]?.body).toEqual({ backupFrequency: 'off' });
  });

  it('shows a failed save and keeps the address', async () => {
    await renderBackup({ routes: { 'PATCH /business': refuse(503, 'service_unavailable') } });

    await saveWeeklySchedule(WEEKLY.backupEmail);

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(WEEKLY.backupEmail)).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    const { services } = await renderBackup();
    await pressControl('Daily', 'radio');

    await pressControl('Back');

    expect(services.dialogs.confirm).toHaveBeenCalled();
  });

  it('switches off without a subscription', async () => {
    const { server } = await renderBackup({
      business: { ...WEEKLY, subscriptionStatus: 'expired' },
    });
    await pressControl('Off', 'radio');

    await pressControl('Save');

    expect(server.getRequests('PATCH /business')[0]?.body).toEqual({ backupFrequency: 'off' });
  });

  it('opens the paywall when the subscription has expired', async () => {
    const { getCurrentRoute } = await renderBackup({ business: { subscriptionStatus: 'expired' } });

    await pressControl('Daily', 'radio');

    expect(getCurrentRoute().name).toBe('Paywall');
  });
});

describe('status', () => {
  it('shows the last success in business time', async () => {
    const status = { ...EMPTY_STATUS, succeededAt: '2020-03-15T22:01:00Z' };

    await renderBackup({ routes: { 'GET /backup/status': status } });

    expect(await screen.findByText('Last sent: 16 Mar 2020, 00:01')).toBeOnTheScreen();
  });

  it('says that the workbook was too large to email', async () => {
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
  it('shares the workbook, also when the subscription has expired', async () => {
    const { services } = await renderBackup({
      business: { subscriptionStatus: 'expired' },
      routes: { 'GET /backup': respondWithFile(WORKBOOK_MIME_TYPE) },
    });

    await pressControl('Export now');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: expect.stringMatching(/^Dueleaf-[\d-]{10}\.xlsx$/) }),
    );
  });

  it('treats the page of a captive portal as no connection', async () => {
    await renderBackup({ routes: { 'GET /backup': respondWithFile('text/html') } });

    await pressControl('Export now');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });

  it('warns that unsent writes are not in the workbook', async () => {
    await renderBackup({ writes: [buildCustomerWrite()] });

    expect(screen.getByText(/will not be in the file/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderBackup({ isOffline: true });

    expect(screen.getByRole('button', { name: 'Export now' })).toBeDisabled();
  });
});
