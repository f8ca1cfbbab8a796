import { Database, runTransaction } from './database';
import type { RecordSource, Update } from './recordSource';

const NO_UPDATES: readonly never[] = [];

export interface EditQueueListener {
  /** Called with the stored value, in the same tick in which its updates leave the queue. */
  onSaved: (key: RecordSource<unknown>['key'], value: unknown) => void;
  onFailed: (key: RecordSource<unknown>['key'], error: unknown, retryWrite: () => void) => void;
}

export function applyUpdates<Value>(value: Value, updates: readonly Update<Value>[]): Value {
  return updates.reduce((result, update) => update(result), value);
}

/**
 * Holds the updates of each record until they are stored. A write applies them to the value that it
 * reads inside its transaction, so it never overwrites a field that another writer changed.
 */
export class EditQueue {
  private readonly updatesByKey = new Map<string, readonly unknown[]>();
  private readonly subscribers = new Set<() => void>();

  constructor(
    private readonly database: Database,
    private readonly listener: EditQueueListener,
  ) {}

  /** Calls `subscriber` whenever the queue changes. Returns the unsubscribe function. */
  readonly subscribe = (subscriber: () => void): (() => void) => {
    this.subscribers.add(subscriber);
    return () => void this.subscribers.delete(subscriber);
  };

  getUpdates<Value>({ key }: RecordSource<Value>): readonly Update<Value>[] {
    return (this.updatesByKey.get(key.join('/')) ?? NO_UPDATES) as readonly Update<Value>[];
  }

  /** Resolves once the write has succeeded or `onFailed` has been called. */
  enqueueUpdate<Value>(source: RecordSource<Value>, update: Update<Value>): Promise<void> {
    this.setUpdates(source, [...this.getUpdates(source), update]);
    return this.flushUpdates(source);
  }

  private setUpdates<Value>({ key }: RecordSource<Value>, updates: readonly Update<Value>[]): void {
    if (updates.length > 0) this.updatesByKey.set(key.join('/'), updates);
    else this.updatesByKey.delete(key.join('/'));
    this.subscribers.forEach((subscriber) => subscriber());
  }

  /** The queue is trimmed before the next database operation starts, so no update is stored twice. */
  private flushUpdates<Value>(source: RecordSource<Value>): Promise<void> {
    return this.database.read(async (connection) => {
      const updates = this.getUpdates(source);
      if (updates.length === 0) return;
      try {
        const value = await runTransaction(connection, async () => {
          const storedValue = await source.findValue(connection);
          if (storedValue === null) return null;
          const nextValue = applyUpdates(storedValue, updates);
          await source.saveValue(connection, nextValue, storedValue);
          return nextValue;
        });
        // No await between these two calls: a render there would apply the updates twice.
        this.listener.onSaved(source.key, value);
        this.setUpdates(source, this.getUpdates(source).slice(updates.length));
      } catch (error) {
        this.listener.onFailed(source.key, error, () => void this.flushUpdates(source));
      }
    });
  }
}
