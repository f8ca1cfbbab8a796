import { printAsync, printToFileAsync } from 'expo-print';
import { nativePrint } from '@/lib/services/native/nativePrint';

jest.mock('react-native-pdf', () => ({}));
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => ({ move: jest.fn() })) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

it('renders a PDF without the system font scale', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/1.pdf' });

  await nativePrint.createPdf('Burden.pdf', '<p>Slag</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

it('resolves when the user closes the iOS print dialog', async () => {
  printAsync.mockRejectedValue(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  await expect(nativePrint.printPdf({ uri: 'file:///cache/Burden.pdf' })).resolves.toBeUndefined();
});
