import type { PickedFile } from '@/lib/services/deviceServices';

export interface IncomingFile {
  id: number;
  /** A picked file, or the URI of one that another app handed over. */
  source: PickedFile | string;
}

/** Holds the file that the Receive screen shows. The system can deliver one before the app has rendered. */
class IncomingFileStore {
  private file: IncomingFile | null = null;
  private fileCount = 0;
  private readonly subscribers = new Set<() => void>();

  readonly getFile = (): IncomingFile | null => this.file;

  /** Returns the unsubscribe function. */
  readonly subscribe = (subscriber: () => void): (() => void) => {
    this.subscribers.add(subscriber);
    return () => void this.subscribers.delete(subscriber);
  };

  setFile(source: IncomingFile['source'] | null): void {
    this.fileCount += 1;
    this.file = source === null ? null : { id: this.fileCount, source };
    this.subscribers.forEach((subscriber) => subscriber());
  }
}

export const incomingFileStore = new IncomingFileStore();
