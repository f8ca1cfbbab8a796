import type { ComponentType } from 'react';
import type { HttpFetch } from '@/lib/api/ApiClient';
import type { RegionFormat } from '@/lib/display/displaySettings';
import type { SqlConnection } from '@/lib/storage/database';
import type { Billing } from './billing';
import type {
  ClipboardService,
  DateTimePickerProps,
  FileService,
  HapticsService,
  NotificationService,
  PrintService,
  SpeechService,
} from './deviceServices';
import { ErrorLog } from './ErrorLog';

export interface NetworkService {
  fetch: HttpFetch;
  /** Calls `listener` each time the connection returns. Returns the unsubscribe function. */
  onReconnect: (listener: () => void) => () => void;
}

export interface SecretStore {
  readSecret: (name: string) => Promise<string | null>;
  writeSecret: (name: string, value: string) => Promise<void>;
}

/** The services that the operating system provides. */
export interface PlatformServices {
  /** Opens the database file `fileName`, or a new in-memory database for ":memory:". */
  openConnection: (fileName: string) => Promise<SqlConnection>;
  network: NetworkService;
  secrets: SecretStore;
  errorLog: ErrorLog;
  region: RegionFormat;
  files: FileService;
  print: PrintService;
  haptics: HapticsService;
  clipboard: ClipboardService;
  notifications: NotificationService;
  speech: SpeechService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything that the app needs from outside. Each entry point builds one for `AppRoot`. */
export interface Services extends PlatformServices {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
  billing: Billing;
  AdSlot: ComponentType;
}
