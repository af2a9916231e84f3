import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { CachesDirectoryPath, readFile, stat, unlink, writeFile } from 'react-native-fs';
import type { FileKind, FileService, PickedFile } from '../services';

const PICKER_TYPES: Record<FileKind, string[]> = {
  // A CSV file mailed from Windows has Excel's MIME type, and the picker disables every type that is not listed.
  csv: [types.csv, types.plainText, types.xls].flat(),
  // Mail and cloud drives report a JSON file under several types.
  backup: [types.allFiles],
};

/** A provider's file name may contain a slash, so the copy does not use it. */
const LOCAL_COPY_NAME = 'picked-file';

/** Makes a readable copy, which an Android content:// URI needs, and returns its path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: LOCAL_COPY_NAME }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri=${uri}: ${copy.copyError}`);
  }
  // react-native-fs does not percent-decode.
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

async function readAndDelete(path: string): Promise<string> {
  try {
    return await readFile(path, 'utf8');
  } finally {
    // The system purges the cache directory, so a failed deletion needs no report.
    await unlink(path).catch(() => undefined);
  }
}

async function describeFile(uri: string, name: string, sizeBytes: number | null): Promise<PickedFile> {
  if (sizeBytes === null) {
    const path = await copyToCache(uri);
    return { name, sizeBytes: (await stat(path)).size, readText: () => readAndDelete(path) };
  }
  // With a known size the copy is deferred, so that an oversized file is refused without being copied.
  return { name, sizeBytes, readText: async () => readAndDelete(await copyToCache(uri)) };
}

async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type: PICKER_TYPES[kind] });
    return await describeFile(file.uri, file.name ?? 'file', file.size);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function writeTemporaryFile(fileName: string, text: string): Promise<string> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, text, 'utf8');
  return `file://${path}`;
}

export const nativeFiles: FileService = { pickFile, writeTemporaryFile };
