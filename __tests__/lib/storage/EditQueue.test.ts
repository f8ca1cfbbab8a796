import { z } from 'zod';
import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { EditQueue } from '@/lib/storage/EditQueue';
import { deleteRecord, findRecord, saveRecord } from '@/lib/storage/records';

const TABLE = { name: 'settings', schema: z.object({ id: z.string(), count: z.number(), note: z.string() }) };
const SOURCE = {
  key: ['counter', 'one'],
  findValue: (connection) => findRecord(connection, TABLE, 'one'),
  saveValue: (connection, value) => saveRecord(connection, TABLE, value),
};
const incrementCount = (record) => ({ ...record, count: record.count + 1 });
let connection;
let listener;
let queue;

beforeEach(async () => {
  const testDatabase = await createTestDatabase();
  connection = testDatabase.connection;
  listener = { onSaved: jest.fn(), onFailed: jest.fn() };
  queue = new EditQueue(testDatabase.database, listener);
  await SOURCE.saveValue(connection, { id: 'one', count: 0, note: '' });
});

it('persists each of 100 fast updates once', async () => {
  await Promise.all(Array.from({ length: 100 }, () => queue.enqueueUpdate(SOURCE, incrementCount)));

  expect((await SOURCE.findValue(connection)).count).toBe(100);
});

it('queues an update until it is stored', async () => {
  const write = queue.enqueueUpdate(SOURCE, incrementCount);
  const pendingCount = queue.getUpdates(SOURCE).length;
  await write;

  expect([pendingCount, queue.getUpdates(SOURCE).length]).toEqual([1, 0]);
});

it('preserves a field that another writer changed', async () => {
  await SOURCE.saveValue(connection, { id: 'one', count: 0, note: 'Merged' });

  await queue.enqueueUpdate(SOURCE, incrementCount);

  expect(await SOURCE.findValue(connection)).toMatchObject({ count: 1, note: 'Merged' });
});

it('does not recreate a deleted record', async () => {
  await deleteRecord(connection, TABLE, 'one');

  await queue.enqueueUpdate(SOURCE, incrementCount);

  expect(await SOURCE.findValue(connection)).toBeNull();
});

describe('after a failed write', () => {
  const error = new Error('disk I/O error');
  beforeEach(async () => {
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(error);
    await queue.enqueueUpdate(SOURCE, incrementCount);
  });

  it('reports the cause', () => {
    expect(listener.onFailed).toHaveBeenCalledWith(SOURCE.key, error, expect.any(Function));
  });

  it('preserves the update visible', () => {
    expect(queue.getUpdates(SOURCE)).toEqual([incrementCount]);
  });

  it('persists the update once when it is retried twice', async () => {
    const retryWrite = listener.onFailed.mock.calls[0][2];
    retryWrite();
    retryWrite();
    await queue.enqueueUpdate(SOURCE, (record) => record);

    expect((await SOURCE.findValue(connection)).count).toBe(1);
  });
});
