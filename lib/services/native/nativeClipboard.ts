import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { ClipboardService } from '@/lib/services/deviceServices';

export const nativeClipboard: ClipboardService = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
