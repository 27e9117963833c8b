import { getDocumentAsync } from 'expo-document-picker';

import { pickSpreadsheet } from '../pickSpreadsheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('the chosen file is returned', async () => {
  const file = { uri: 'file:///debts.csv', mimeType: 'text/csv' };
  const assets = [{ ...file, name: 'debts.csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await pickSpreadsheet()).toEqual(file);
});

test('cancelling resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickSpreadsheet()).toBeNull();
});

test('an error of the picker is passed on', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('No file provider'));

  await expect(pickSpreadsheet()).rejects.toThrow('No file provider');
});
