import type { RecordData, SyncedRecord } from '@/lib/storage/recordCells';
import type { Table } from '@/lib/storage/records';

export interface TableJournal {
  /** The records that this phone did not show before the merge. */
  addedIds: Set<string>;
  /** What this phone showed of each record that the merge changed or deleted. */
  previousData: Map<string, RecordData>;
  /** The records that absorbed a duplicate. */
  combinedIds: Set<string>;
  /** What each of two combined records held before they became one. */
  combinedCopies: { survivorId: string; data: RecordData }[];
}

/** Notes which records a merge touches, and what they held before it. */
export class MergeJournal {
  readonly journalsByTable = new Map<Table, TableJournal>();

  getTableJournal(table: Table): TableJournal {
    const journal = this.journalsByTable.get(table) ?? {
      addedIds: new Set(),
      previousData: new Map(),
      combinedIds: new Set(),
      combinedCopies: [],
    };
    this.journalsByTable.set(table, journal);
    return journal;
  }

  /** Returns the records of `table` that the merge added, changed or deleted. */
  listTouchedIds(table: Table): string[] {
    const { addedIds, previousData } = this.getTableJournal(table);
    return [...addedIds, ...previousData.keys()];
  }

  /** Notes that `next` replaces `stored`. Only the first write of a record holds its state before the merge. */
  noteWrite(table: Table, stored: SyncedRecord | undefined, next: SyncedRecord): void {
    const { addedIds, previousData } = this.getTableJournal(table);
    if (addedIds.has(next.id) || previousData.has(next.id)) return;
    if (stored && !stored.deletion) previousData.set(next.id, stored.data);
    else if (!next.deletion) addedIds.add(next.id);
  }

  /** Notes that two records became one, which then counts as neither added nor deleted if this phone showed either. */
  noteCombination(table: Table, duplicate: SyncedRecord, survivor: SyncedRecord): void {
    const { addedIds, previousData, combinedIds, combinedCopies } = this.getTableJournal(table);
    const [duplicateId, survivorId] = [duplicate.id, survivor.id];
    combinedCopies.push(...[duplicate, survivor].map(({ data }) => ({ survivorId, data })));
    const duplicateData = previousData.get(duplicateId);
    if (!addedIds.delete(duplicateId) && !duplicateData) return;
    combinedIds.add(survivorId);
    previousData.delete(duplicateId);
    if (duplicateData && addedIds.delete(survivorId)) previousData.set(survivorId, duplicateData);
  }
}
