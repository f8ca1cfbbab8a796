import { describeStorageError } from '@/lib/storage/describeStorageError';
import { MAX_FURNACE_FILE_BYTES } from './furnaceFile';
import { FurnaceFileError, type FurnaceFileErrorCode } from './FurnaceFileError';

export interface FileErrorText {
  title: string;
  text: string;
}

const ERROR_TEXTS: Record<FurnaceFileErrorCode, FileErrorText> = {
  notFurnaceFile: {
    title: 'This is not a furnace file',
    text: 'Ironstave receives only the files that its Send screen makes. Open this one with another app.',
  },
  backupFile: {
    title: 'This is a backup file',
    text: 'A backup replaces all the work on a phone, and opens with its recovery code under Restore from backup.',
  },
  tooLarge: {
    title: 'This file is too large',
    text: `A furnace file can be up to ${MAX_FURNACE_FILE_BYTES / 1e6} MB. Send the recent logs, or archive old logs first.`,
  },
  damaged: {
    title: 'This file is damaged',
    text: 'It is incomplete, or was changed on the way. Ask for it to be sent again.',
  },
  newerFormat: {
    title: 'Update Ironstave first',
    text: 'This file was made by a newer version of the app. Update, then open it again.',
  },
  unreadableFile: {
    title: 'The file could not be opened',
    text: 'Download it in the app that it came with, then open it again.',
  },
  sampleFurnace: {
    title: 'The sample stays on this phone',
    text: 'Its data is made up, so it is never sent. Send a furnace of your own.',
  },
  unreadableFurnace: {
    title: 'This furnace cannot be sent',
    text: 'Its setup or burden could not be read. Update the app or restore a backup.',
  },
};

export function getFileErrorText(code: FurnaceFileErrorCode): FileErrorText {
  return ERROR_TEXTS[code];
}

/** Returns the user's text for an error of sending or receiving. */
export function describeFileError(error: unknown): FileErrorText {
  return error instanceof FurnaceFileError
    ? getFileErrorText(error.code)
    : { title: 'This phone could not finish', text: describeStorageError(error) };
}
