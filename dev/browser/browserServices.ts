import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import { ErrorLog } from '@/lib/services/ErrorLog';
import { nativeClipboard } from '@/lib/services/native/nativeClipboard';
import { nativeSpeech } from '@/lib/services/native/nativeSpeech';
import { openSqliteConnection } from '@/lib/services/native/openSqliteConnection';
import { readRegionFormat } from '@/lib/services/readRegionFormat';
import type { PlatformServices } from '@/lib/services/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserPrint } from './browserPrint';

export const browserServices: PlatformServices = {
  region: readRegionFormat(),
  openConnection: openSqliteConnection,
  network: {
    fetch: (url, request) => fetch(url, request),
    onReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
  secrets: {
    readSecret: async (name) => localStorage.getItem(name),
    writeSecret: async (name, value) => localStorage.setItem(name, value),
  },
  errorLog: new ErrorLog({
    readText: () => localStorage.getItem('errorLog') ?? '',
    writeText: (text) => localStorage.setItem('errorLog', text),
  }),
  files: browserFiles,
  print: browserPrint,
  haptics: { playFeedback: () => {} },
  clipboard: nativeClipboard,
  notifications: new FakeNotifications(),
  speech: nativeSpeech,
  DateTimePicker: BrowserDateTimePicker,
};

// The log benchmark fills the preview's database through this global.
Object.assign(globalThis, { openPreviewConnection: openSqliteConnection });

// react-native-web's `TextInput` lacks `setSelection`. The delay lets a click place its caret first.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    setSelection(this: HTMLInputElement, start: number, end: number) {
      const { value } = this;
      this.setSelectionRange(start, end);
      setTimeout(() => this.value === value && this.setSelectionRange(start, end));
    },
  });
}
