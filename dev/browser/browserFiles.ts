import type { FileService, LocalFile } from '@/lib/services/deviceServices';

export function createBlobFile(name: string, mimeType: string, content: BlobPart): LocalFile {
  return { uri: URL.createObjectURL(new Blob([content], { type: mimeType })), name, mimeType };
}

function downloadFile({ uri, name }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Sharing and saving both download the content. */
export const browserFiles: FileService = {
  createFile: async (name, mimeType, bytes) => createBlobFile(name, mimeType, bytes.slice()),
  shareFile: async (file) => downloadFile(file),
  async saveFile(file) {
    downloadFile(file);
    return true;
  },
  shareText: async (text) => downloadFile(createBlobFile('shared.txt', 'text/plain', text)),
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      });
      input.click();
    }),
  openIncomingFile: (uri) => ({
    name: uri,
    sizeBytes: 0,
    readBytes: () => Promise.reject(new Error(`A browser cannot read ${uri}.`)),
  }),
};
