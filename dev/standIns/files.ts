import type { FileService } from '../../src/context/services/services';

/** Opens the browser's file chooser. Resolves with null when the user cancels. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Returns a blob URL whose fragment is the file name that a download gets. */
export function createFileUri(fileName: string, text: string, type = 'text/plain'): string {
  return `${URL.createObjectURL(new Blob([text], { type }))}#${encodeURIComponent(fileName)}`;
}

export const previewFiles: FileService = {
  async pickFile(kind) {
    const file = await chooseFile(kind === 'csv' ? '.csv,.txt' : '.json');
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        readText: async () =>
          new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(await file.arrayBuffer()),
      }
    );
  },
  writeTemporaryFile: async (fileName, text) => createFileUri(fileName, text),
};
