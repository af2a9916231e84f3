import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { readFile, stat, unlink, writeFile } from 'react-native-fs';
import { nativeFiles } from './files';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {
    csv: ['text/csv', 'text/comma-separated-values'],
    plainText: 'text/plain',
    xls: 'application/vnd.ms-excel',
    allFiles: '*/*',
  },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const PICKED_FILE = { uri: 'content://downloads/7', name: 'prices 1/2027.csv', size: 120 };
const COPY_PATH = '/App Caches/1/picked-file';

const asMock = (libraryFunction: unknown) => libraryFunction as jest.Mock;
const readPickedFile = async () => (await nativeFiles.pickFile('csv'))!.readText();

beforeEach(() => {
  jest.resetAllMocks();
  asMock(pick).mockResolvedValue([PICKED_FILE]);
  asMock(keepLocalCopy).mockResolvedValue([{ status: 'success', localUri: 'file:///App%20Caches/1/picked-file' }]);
  asMock(readFile).mockResolvedValue('name,price');
  asMock(unlink).mockResolvedValue(undefined);
});

describe('pickFile', () => {
  test('offers plain text beside the CSV types', async () => {
    await nativeFiles.pickFile('csv');
    expect(pick).toHaveBeenCalledWith({
      type: ['text/csv', 'text/comma-separated-values', 'text/plain', 'application/vnd.ms-excel'],
    });
  });

  test('reports the name and size without copying the file', async () => {
    expect(await nativeFiles.pickFile('csv')).toMatchObject({ name: 'prices 1/2027.csv', sizeBytes: 120 });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('measures a copy when the provider reports no size', async () => {
    asMock(pick).mockResolvedValue([{ ...PICKED_FILE, size: null }]);
    asMock(stat).mockResolvedValue({ size: 77 });
    expect(await nativeFiles.pickFile('csv')).toMatchObject({ sizeBytes: 77 });
  });

  test('resolves with null on cancel', async () => {
    asMock(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await nativeFiles.pickFile('backup')).toBeNull();
  });

  test('rejects on any other picker error', async () => {
    asMock(pick).mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });
    await expect(nativeFiles.pickFile('backup')).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
  });
});

describe('readText', () => {
  test('reads the percent-decoded copy as UTF-8', async () => {
    expect(await readPickedFile()).toBe('name,price');
    expect(readFile).toHaveBeenCalledWith(COPY_PATH, 'utf8');
  });

  test('deletes the copy even when the text is invalid', async () => {
    asMock(readFile).mockRejectedValue(new Error('Invalid UTF-8 detected'));
    await expect(readPickedFile()).rejects.toThrow('Invalid UTF-8 detected');
    expect(unlink).toHaveBeenCalledWith(COPY_PATH);
  });

  test('rejects when the copy fails', async () => {
    asMock(keepLocalCopy).mockResolvedValue([{ status: 'error', copyError: 'No input stream' }]);
    await expect(readPickedFile()).rejects.toThrow('No input stream');
  });
});

describe('writeTemporaryFile', () => {
  test('writes to the cache directory and returns a file URI', async () => {
    expect(await nativeFiles.writeTemporaryFile('prices.csv', 'name')).toBe('file:///cache/prices.csv');
    expect(writeFile).toHaveBeenCalledWith('/cache/prices.csv', 'name', 'utf8');
  });

  test('rejects when the disk is full', async () => {
    asMock(writeFile).mockRejectedValue(new Error('ENOSPC'));
    await expect(nativeFiles.writeTemporaryFile('prices.csv', 'name')).rejects.toThrow('ENOSPC');
  });
});
