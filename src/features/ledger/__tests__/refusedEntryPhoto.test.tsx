import { screen } from '@testing-library/react-native';

import {
  buildAttachment,
  buildCustomerRow,
  buildEntryWrite,
  buildStoredUpload,
  pressButton,
  readPendingPhotos,
  renderScreen,
  respondWithError,
  takePhoto,
} from '@/shared/testing';

import { QuickEntryScreen } from '..';

const CUSTOMER = buildCustomerRow();
const DEBT = buildEntryWrite(CUSTOMER.id);
const FIRST_PHOTO = buildAttachment(DEBT);

function renderCorrection() {
  return renderScreen(QuickEntryScreen, {
    customers: [CUSTOMER],
    writes: [DEBT],
    storedValues: buildStoredUpload(FIRST_PHOTO),
    routes: { 'POST /entries': respondWithError(409, 'limit_reached') },
    params: { customerId: CUSTOMER.id, type: 'debt', refusedClientId: DEBT.clientId },
    isOffline: true,
  });
}

test('the form shows the photo of the refused entry', async () => {
  await renderCorrection();

  expect(screen.getByRole('button', { name: 'Replace the photo' })).toBeOnTheScreen();
});

test('a correction keeps the photo', async () => {
  await renderCorrection();

  await pressButton('Save debt');

  expect(await readPendingPhotos()).toEqual([FIRST_PHOTO]);
});

test('a second photo replaces the first', async () => {
  const { services } = await renderCorrection();
  await takePhoto(services, /Replace the photo/);

  await pressButton('Save debt');

  expect(await readPendingPhotos()).toMatchObject([{ file: { uri: 'file:///photo.jpg' } }]);
});

test('a correction can remove the photo', async () => {
  await renderCorrection();
  await pressButton('Replace the photo');
  await pressButton(/Remove the photo/);
  await screen.findByRole('button', { name: 'Attach a photo' });

  await pressButton('Save debt');

  expect(await readPendingPhotos()).toEqual([]);
});

test('a second photo replaces nothing until the correction is saved', async () => {
  const { services } = await renderCorrection();

  await takePhoto(services, /Replace the photo/);

  expect(await readPendingPhotos()).toEqual([FIRST_PHOTO]);
});
