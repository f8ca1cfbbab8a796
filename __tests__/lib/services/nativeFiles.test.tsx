import { Directory } from 'expo-file-system';
import { nativeFiles } from '@/lib/services/native/nativeFiles';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(() => ({ bytes: jest.fn() })),
}));

const PDF_FILE = { uri: 'file:///cache/Burden.pdf', name: 'Burden.pdf', mimeType: 'application/pdf' };

it.each([
  [[], 'Burden.pdf'],
  [['Burden.pdf'], 'Burden-2.pdf'],
  [['Burden.pdf', 'Burden-2.pdf'], 'Burden-3.pdf'],
])('saves into a directory that holds %j as %s', async (usedNames, expectedName) => {
  const createFile = jest.fn(() => ({ write: jest.fn() }));
  Directory.pickDirectoryAsync.mockResolvedValue({
    list: () => usedNames.map((name) => ({ name })),
    createFile,
  });

  await nativeFiles.saveFile(PDF_FILE);

  expect(createFile).toHaveBeenCalledWith(expectedName, 'application/pdf');
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'resolves to false when the directory picker rejects with %s',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

    expect(await nativeFiles.saveFile(PDF_FILE)).toBe(false);
  },
);
