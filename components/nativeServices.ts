import { NativeDateTimePicker } from '@/components/forms/NativeDateTimePicker';
import { ErrorLog } from '@/lib/services/ErrorLog';
import { nativeClipboard } from '@/lib/services/native/nativeClipboard';
import { nativeErrorLogStore, nativeFiles } from '@/lib/services/native/nativeFiles';
import { nativeHaptics } from '@/lib/services/native/nativeHaptics';
import { nativeNetwork } from '@/lib/services/native/nativeNetwork';
import { nativeNotifications } from '@/lib/services/native/nativeNotifications';
import { nativePrint } from '@/lib/services/native/nativePrint';
import { nativeSecrets } from '@/lib/services/native/nativeSecrets';
import { nativeSpeech } from '@/lib/services/native/nativeSpeech';
import { openSqliteConnection } from '@/lib/services/native/openSqliteConnection';
import { readRegionFormat } from '@/lib/services/readRegionFormat';
import type { PlatformServices } from '@/lib/services/services';

export const nativeServices: PlatformServices = {
  region: readRegionFormat(),
  openConnection: openSqliteConnection,
  network: nativeNetwork,
  secrets: nativeSecrets,
  errorLog: new ErrorLog(nativeErrorLogStore),
  files: nativeFiles,
  print: nativePrint,
  haptics: nativeHaptics,
  clipboard: nativeClipboard,
  notifications: nativeNotifications,
  speech: nativeSpeech,
  DateTimePicker: NativeDateTimePicker,
};
