import { Database, STALL_WARNING_MS } from '@/lib/storage/database';

let logError;

beforeEach(() => {
  jest.useFakeTimers();
  logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  logError.mockRestore();
  jest.useRealTimers();
});

it('logs the deadlock of a nested call', async () => {
  const database = new Database({});

  void database.read(() => database.read(async () => 1));
  await jest.advanceTimersByTimeAsync(STALL_WARNING_MS);

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('nested Database call'));
});

it('logs nothing for an operation that has settled', async () => {
  await new Database({}).read(async () => 1);
  await jest.advanceTimersByTimeAsync(STALL_WARNING_MS);

  expect(logError).not.toHaveBeenCalled();
});
