import { View } from 'react-native';
import { FakeAdSlot } from '@/dev/fakes/FakeAdSlot';
import { FakeBilling } from '@/dev/fakes/FakeBilling';
import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import { FakeSecretStore } from '@/dev/fakes/FakeSecretStore';
import { offlineNetwork } from '@/dev/fakes/offlineNetwork';
import { openSqlJsConnection } from '@/dev/fakes/openSqlJsConnection';
import { DEFAULT_REGION } from '@/lib/display/displaySettings';
import { ErrorLog } from '@/lib/services/ErrorLog';

/** Returns fake services whose app database is `connection`. Each function is a jest mock. */
export function createTestServices(connection) {
  return {
    openConnection: async (fileName) => (fileName === ':memory:' ? openSqlJsConnection() : connection),
    apiBaseUrl: 'https://api.example.test',
    appVersion: '1.9.0',
    network: offlineNetwork,
    region: DEFAULT_REGION,
    secrets: new FakeSecretStore(),
    billing: new FakeBilling(),
    AdSlot: FakeAdSlot,
    errorLog: new ErrorLog({ readText: () => '', writeText: () => {} }),
    files: {
      createFile: jest.fn(async (name, mimeType) => ({ uri: `file:///cache/${name}`, name, mimeType })),
      shareFile: jest.fn(async () => {}),
      saveFile: jest.fn(async () => true),
      shareText: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      openIncomingFile: jest.fn(),
    },
    print: {
      createPdf: jest.fn(async (name) => ({
        uri: `file:///cache/${name}`,
        name,
        mimeType: 'application/pdf',
      })),
      printPdf: jest.fn(async () => {}),
      PdfView: () => <View testID="pdf-view" />,
    },
    haptics: { playFeedback: jest.fn() },
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => {}) },
    notifications: new FakeNotifications(),
    speech: {
      hasVoice: jest.fn(async () => true),
      speakText: jest.fn(() => new Promise(() => {})),
      stopSpeech: jest.fn(async () => {}),
    },
    // Pick a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`.
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
  };
}
