import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileService } from '@/lib/services/deviceServices';
import type { TextStore } from '@/lib/services/ErrorLog';

/** iOS hands over a copy in the app's own Inbox directory, which stays there until the app deletes it. */
const IOS_INBOX_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;

export const nativeFiles: FileService = {
  async createFile(name, mimeType, bytes) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    return { uri: file.uri, name, mimeType };
  },

  shareFile: (file) => shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.name }),

  async saveFile({ uri, name, mimeType }) {
    try {
      // Without `copy`, iOS moves the file, which the report preview still shows.
      const [{ error }] = await saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true });
      // Android resolves with `error` when it could not write the file.
      if (error) throw new Error(`saveDocuments did not write ${name}: ${error}`);
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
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
