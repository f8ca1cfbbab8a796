import { isDeepStrictEqual } from 'node:util';

const INJECTED_ERROR = new Error('Injected write failure.');

/** Makes write number `failingIndex` reject, counting the SQL statements and secrets of `device`. */
function injectWriteFailure({ connection, secrets }, failingIndex, isPersistent) {
  let writeCount = 0;
  const shouldFailWrite = (sql) => {
    const writeIndex = writeCount++;
    return isPersistent ? writeIndex >= failingIndex && sql !== 'ROLLBACK' : writeIndex === failingIndex;
  };
  const wrapMethod = (owner, methodName) => {
    const write = owner[methodName].bind(owner);
    return jest
      .spyOn(owner, methodName)
      .mockImplementation((...parameters) =>
        shouldFailWrite(parameters[0]) ? Promise.reject(INJECTED_ERROR) : write(...parameters),
      );
  };
  const spies = [wrapMethod(connection, 'execAsync'), wrapMethod(connection, 'runAsync')];
  if (secrets) spies.push(wrapMethod(secrets, 'writeSecret'));
  return {
    wasTriggered: () => writeCount > failingIndex,
    restoreWrites: () => spies.forEach((spy) => spy.mockRestore()),
  };
}

/** Returns whether `runOperation` rejected with the injected error. Any other error is rethrown. */
async function catchInjectedError(runOperation) {
  try {
    await runOperation();
    return false;
  } catch (error) {
    if (error !== INJECTED_ERROR) throw error;
    return true;
  }
}

/**
 * Calls `runOperation` with its first write failing, then its second, and so on until a run has no
 * failure. Each run is followed by `readState` and `undoOperation`.
 * With `isPersistent`, the later writes of a run fail too, as on a full disk.
 * Returns the `{ isRejected, state }` of the runs in order, without consecutive duplicates.
 */
export async function failEachWrite(
  device,
  { runOperation, readState, undoOperation = async () => {}, isPersistent = false },
) {
  const outcomes = [];
  for (let failingIndex = 0; ; failingIndex += 1) {
    const failure = injectWriteFailure(device, failingIndex, isPersistent);
    const isRejected = await catchInjectedError(runOperation);
    failure.restoreWrites();
    const outcome = { isRejected, state: await readState() };
    if (!isDeepStrictEqual(outcome, outcomes.at(-1))) outcomes.push(outcome);
    if (!failure.wasTriggered()) return outcomes;
    await undoOperation();
  }
}
