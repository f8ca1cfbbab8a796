const MAX_LOG_LENGTH = 50_000;
const MAX_ENTRY_LENGTH = 2000;
const ENTRY_SEPARATOR = '\n\n';

/** One text that survives a restart. It is outside the database, whose failures it records. */
export interface TextStore {
  readText: () => string;
  writeText: (text: string) => void;
}

/** The latest errors, newest first. They leave the phone only when the user shares them. */
export class ErrorLog {
  private text: string | null = null;

  constructor(private readonly store: TextStore) {}

  readLog(): string {
    return this.text ?? this.store.readText();
  }

  /** Logs `error`, and never throws. `context` names the operation that failed. */
  reportError(context: string, error: unknown): void {
    const details = error instanceof Error ? (error.stack ?? error.message) : String(error);
    const entry = `${new Date().toISOString()} ${context}\n${details}`.slice(0, MAX_ENTRY_LENGTH);
    try {
      this.text = `${entry}${ENTRY_SEPARATOR}${this.readLog()}`.slice(0, MAX_LOG_LENGTH);
      this.store.writeText(this.text);
    } catch {
      // On a full disk the entry stays in memory, where the user can still share it.
    }
  }
}
