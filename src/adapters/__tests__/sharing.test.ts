import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../sharing';

const mockWriteFile = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWriteFile,
  })),
}));

const FILE = { name: 'ledger.xlsx', mimeType: 'application/zip', content: new ArrayBuffer(4) };

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'dismissed'],
] as const)('shareText reports %s as %s', async (action, expected) => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });

  await expect(sharing.shareText('https://dueleaf.example/s/token')).resolves.toBe(expected);
});

test('shareFile passes a file in the cache to the share sheet', async () => {
  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/ledger.xlsx', { mimeType: FILE.mimeType });
});

test('shareFile rejects when the file cannot be written', async () => {
  mockWriteFile.mockImplementationOnce(() => {
    throw new Error('disk full');
  });

  await expect(sharing.shareFile(FILE)).rejects.toThrow('disk full');
});
