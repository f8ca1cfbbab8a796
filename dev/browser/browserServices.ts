import { FakeBilling } from '@/dev/fakes/FakeBilling';
import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import { nativeClipboard } from '@/lib/services/native/nativeClipboard';
import { nativeSpeech } from '@/lib/services/native/nativeSpeech';
import { openSqliteConnection } from '@/lib/services/native/openSqliteConnection';
import type { Services } from '@/lib/services/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserPrint } from './browserPrint';

export const browserServices: Services = {
  openConnection: openSqliteConnection,
  billing: new FakeBilling(),
  files: browserFiles,
  print: browserPrint,
  haptics: { playFeedback: () => {} },
  clipboard: nativeClipboard,
  notifications: new FakeNotifications(),
  speech: nativeSpeech,
  DateTimePicker: BrowserDateTimePicker,
};
