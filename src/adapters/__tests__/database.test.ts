import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { createDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const connection = { execAsync: jest.fn(), getAllAsync: jest.fn(), closeAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
});

test('the file opens before the first statement', async () => {
  createDatabase();
  await waitForMicrotasks();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('the connection that follows an erasure is configured before its first statement', async () => {
  const database = createDatabase();
  await database.erase();
  connection.execAsync.mockClear();

  await database.execute('SELECT 1');

  expect(connection.execAsync.mock.calls).toEqual([
    [expect.stringContaining('PRAGMA journal_mode = WAL')],
    ['SELECT 1'],
  ]);
});

test('a call after a failure to configure the connection tries again', async () => {
  connection.execAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await createDatabase().query('SELECT 1', []);

  expect(connection.execAsync).toHaveBeenCalledTimes(2);
});

test('a corrupt file, which cannot be configured, can be erased', async () => {
  connection.execAsync.mockRejectedValue(new Error('file is not a database'));

  await createDatabase().erase();

  expect(deleteDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('concurrent first calls share one connection', async () => {
  const database = createDatabase();

  await Promise.all([database.execute('SELECT 1'), database.query('SELECT 2', [])]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('a statement waits for the one before it', async () => {
  connection.execAsync.mockReturnValue(new Promise(() => undefined));
  const database = createDatabase();
  void database.execute('SELECT 1');

  void database.query('SELECT 2', []);
  await waitForMicrotasks();

  expect(connection.getAllAsync).not.toHaveBeenCalled();
});

test('a call after a failure to open tries again', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open database file'));
  const database = createDatabase();

  await database.execute('SELECT 2');

  expect(connection.execAsync).toHaveBeenLastCalledWith('SELECT 2');
});

test('erasing closes the connection first, since expo-sqlite refuses to delete an open file', async () => {
  await createDatabase().erase();

  expect(connection.closeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(deleteDatabaseAsync).mock.invocationCallOrder[0],
  );
});
