import { saveDocuments } from '@react-native-documents/picker';
import { nativeFiles } from '@/lib/services/native/nativeFiles';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  saveDocuments: jest.fn(),
}));

const PDF_FILE = { uri: 'file:///cache/Burden.pdf', name: 'Burden.pdf', mimeType: 'application/pdf' };

it('saves a copy under the name and type of the file', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/1', name: 'Burden.pdf', error: null }]);

  expect(await nativeFiles.saveFile(PDF_FILE)).toBe(true);
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: [PDF_FILE.uri],
    fileName: 'Burden.pdf',
    mimeType: 'application/pdf',
    copy: true,
  });
});

it('resolves to false when the user cancels the dialog', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFiles.saveFile(PDF_FILE)).toBe(false);
});

it('rejects when the dialog resolves with a write error', async () => {
  saveDocuments.mockResolvedValue([
    { uri: 'content://downloads/1', name: null, error: 'No data was copied' },
  ]);

  await expect(nativeFiles.saveFile(PDF_FILE)).rejects.toThrow('No data was copied');
});
