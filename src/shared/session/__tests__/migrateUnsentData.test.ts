import { createRecordStorage } from '@/shared/storage';
import { createMemoryStore, type MemoryStore } from '@/shared/testing/memoryStore';
import { readUploadRecords } from '@/shared/uploads';

import { migrateUnsentData } from '../migrateUnsentData';

const KEY_PREFIX = 'ledger/user-1/business-1/member-1/';
const FILE = { uri: 'file:///cache/source', mimeType: 'image/jpeg' };
const PHOTO = { clientId: 'photo-1', entryId: 'entry-1', customerId: 'customer-1' };

function createStore(path: string, data: unknown): MemoryStore {
  const store = createMemoryStore();
  store.values.set(KEY_PREFIX + path, JSON.stringify({ version: 1, data }));
  return store;
}

function readRecords({ values }: MemoryStore) {
  return Object.fromEntries(
    [...values].map(([key, text]) => [key.replace(KEY_PREFIX, ''), JSON.parse(text).data]),
  );
}

async function migrateRecord(path: string, data: unknown) {
  const store = createStore(path, data);
  const storage = createRecordStorage(store);
  await migrateUnsentData(storage);
  return { records: readRecords(store), uploads: await readUploadRecords(storage, KEY_PREFIX) };
}

test('a copied photo keeps its copy and the photo that it replaces', async () => {
  const { uploads } = await migrateRecord('photos/photo-1', { ...PHOTO, replacedMediaKey: 'old' });

  expect(uploads).toMatchObject([
    {
      clientId: 'photo-1',
      isFileCopied: true,
      content: { kind: 'attachment', entryId: 'entry-1', replacedMediaKey: 'old' },
    },
  ]);
});

test('a photo whose copy was incomplete keeps its source', async () => {
  const { uploads } = await migrateRecord('photos/photo-1', { ...PHOTO, sourceFile: FILE });

  expect(uploads).toMatchObject([{ isFileCopied: false, content: { file: FILE } }]);
});

test('an import file keeps its clientId and its document type', async () => {
  const content = { kind: 'image', file: FILE, documentType: 'notebook' };
  const submission = { clientId: 'file-1', content };

  const { uploads } = await migrateRecord('cache/importFiles/file-1', submission);

  expect(uploads).toMatchObject([{ ...submission, isFileCopied: false }]);
});

test('messages, which were stored newest first, are queued oldest first', async () => {
  const submissions = ['second', 'first'].map((text) => ({
    clientId: text,
    content: { kind: 'text', text },
  }));

  const { uploads } = await migrateRecord('cache/assistant/unsent', { text: '', submissions });

  expect(uploads.map(({ clientId }) => clientId)).toEqual(['first', 'second']);
});

test.each([
  ['Nour paid', { 'edits/composer/text': 'Nour paid' }],
  ['', {}],
])('the composer text "%s" leaves the records %j', async (text, expectedRecords) => {
  const { records } = await migrateRecord('cache/assistant/unsent', { text, submissions: [] });

  expect(records).toEqual(expectedRecords);
});

test.each([
  ['cardEdits', { amount: '40', customerId: null }],
  ['importEdits', { editsByLineId: { 'line-1': { name: 'Dana' } }, addedLineIds: [] }],
])('%s move out of the cache unchanged', async (name, edits) => {
  const { records } = await migrateRecord(`cache/${name}/draft-1`, edits);

  expect(records).toEqual({ [`edits/${name}/draft-1`]: edits });
});

test.each([
  ['an unreadable record', 'photos/photo-1'],
  ['a migrated record', 'edits/cardEdits/draft-1'],
])('%s is left untouched', async (_name, path) => {
  const { records } = await migrateRecord(path, { amount: '40' });

  expect(records).toEqual({ [path]: { amount: '40' } });
});

test('a record stays when its replacement cannot be written', async () => {
  const store = createStore('photos/photo-1', PHOTO);
  store.multiSet = () => Promise.reject(new Error('database or disk is full'));

  await expect(migrateUnsentData(createRecordStorage(store))).rejects.toThrow();

  expect(readRecords(store)).toEqual({ 'photos/photo-1': PHOTO });
});
