import { ErrorLog } from '@/lib/services/ErrorLog';

function createStore() {
  const store = { text: '', readText: () => store.text, writeText: (text) => (store.text = text) };
  return store;
}

it('retains an error across a restart', () => {
  const store = createStore();
  new ErrorLog(store).reportError('write', new Error('constraint failed'));

  expect(new ErrorLog(store).readLog()).toContain('constraint failed');
});

it('bounds its length', () => {
  const store = createStore();
  const log = new ErrorLog(store);
  for (let index = 0; index < 200; index += 1) log.reportError('write', 'x'.repeat(5000));

  expect(store.text).toHaveLength(50_000);
});

it('retains an error in memory when its store is full', () => {
  const log = new ErrorLog({
    readText: () => '',
    writeText: () => {
      throw new Error('ENOSPC');
    },
  });
  log.reportError('write', 'disk is full');

  expect(log.readLog()).toContain('disk is full');
});
