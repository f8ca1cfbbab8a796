import { NativeDateTimePicker } from '@/components/forms/NativeDateTimePicker';
import { NativeBilling } from '@/lib/services/native/NativeBilling';
import { nativeClipboard } from '@/lib/services/native/nativeClipboard';
import { nativeFiles } from '@/lib/services/native/nativeFiles';
import { nativeHaptics } from '@/lib/services/native/nativeHaptics';
import { nativeNotifications } from '@/lib/services/native/nativeNotifications';
import { nativePrint } from '@/lib/services/native/nativePrint';
import { nativeSpeech } from '@/lib/services/native/nativeSpeech';
import { openSqliteConnection } from '@/lib/services/native/openSqliteConnection';
import type { Services } from '@/lib/services/services';

export const nativeServices: Services = {
  openConnection: openSqliteConnection,
  billing: new NativeBilling(),
  files: nativeFiles,
  print: nativePrint,
  haptics: nativeHaptics,
  clipboard: nativeClipboard,
  notifications: nativeNotifications,
  speech: nativeSpeech,
  DateTimePicker: NativeDateTimePicker,
};
