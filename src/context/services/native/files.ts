import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { CachesDirectoryPath, readFile, stat, writeFile } from 'react-native-fs';
import type { FileKind, FileService, PickedFile } from '../services';

const PICKER_TYPES: Record<FileKind, string[]> = {
  csv: [types.csv, types.plainText].flat(),
  backup: [types.allFiles],
};

async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type: PICKER_TYPES[kind] });
    const name = file.name ?? 'file';
    const [copy] = await keepLocalCopy({ files: [{ uri: file.uri, fileName: name }], destination: 'cachesDirectory' });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed for name=${name}: ${copy.copyError}`);
    }
    // react-native-fs does not percent-decode.
    const path = decodeURIComponent(copy.localUri.replace('file://', ''));
    return { name, sizeBytes: (await stat(path)).size, readText: () => readFile(path, 'utf8') };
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
