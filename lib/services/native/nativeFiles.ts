import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileService } from '@/lib/services/deviceServices';
import type { TextStore } from '@/lib/services/ErrorLog';
import { hasErrorCode } from './hasErrorCode';

/** The directory picker rejects on cancellation, with one code on Android and another on iOS. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** iOS hands over a copy in the app's own Inbox directory, which stays there until the app deletes it. */
const IOS_INBOX_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;

/** Returns `name`, with a number before its extension if `directory` has it. iOS throws on a duplicate. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1)
    candidate = name.replace(/(\.[^.]*)?$/, `-${copyNumber}$1`);
  return candidate;
}

export const nativeFiles: FileService = {
  async createFile(name, mimeType, bytes) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    return { uri: file.uri, name, mimeType };
  },

  shareFile: (file) => shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.name }),

  async saveFile(file) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      const bytes = await new File(file.uri).bytes();
      directory.createFile(findUnusedName(directory, file.name), file.mimeType).write(bytes);
      return true;
    } catch (error) {
      if (hasErrorCode(error, PICKER_CANCELLED_CODES)) return false;
      throw error;
    }
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickFile() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  openIncomingFile(uri) {
    const file = new File(uri);
    async function readBytes(): Promise<Uint8Array> {
      const bytes = await file.bytes();
      if (IOS_INBOX_PATTERN.test(uri)) file.delete();
      return bytes;
    }
    return { name: file.name, sizeBytes: file.size, readBytes };
  },
};

const getErrorLogFile = (): File => new File(Paths.document, 'errors.log');

export const nativeErrorLogStore: TextStore = {
  readText: () => (getErrorLogFile().exists ? getErrorLogFile().textSync() : ''),
  writeText: (text) => getErrorLogFile().write(text),
};
