import type { ComponentType } from 'react';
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

/** Everything that the app needs from its platform. Each entry point builds one for `AppRoot`. */
export interface Services {
  /** Opens the database file `fileName`, or a new in-memory database for ":memory:". */
  openConnection: (fileName: string) => Promise<SqlConnection>;
  billing: Billing;
  files: FileService;
  print: PrintService;
  haptics: HapticsService;
  clipboard: ClipboardService;
  notifications: NotificationService;
  speech: SpeechService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
