import { buildCustomerWrite, pressButton, renderScreen } from '@/shared/testing';

import { SyncSettingsRow } from '..';

test.each([
  [/Everything is synced/, {}],
  [/1 change waiting/, { isOffline: true, writes: [buildCustomerWrite()] }],
])('the row says %s and opens the Sync screen', async (name, options) => {
  const { getCurrentRoute } = await renderScreen(SyncSettingsRow, options);

  await pressButton(name);

  expect(getCurrentRoute().name).toBe('Sync');
});
