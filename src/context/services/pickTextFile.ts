import { MAX_BACKUP_BYTES, MAX_CSV_BYTES } from '../../utils/limits';
import { formatFileSize } from '../../utils/units/formatFileSize';
import type { FileKind, FileService } from './services';

export type PickedText = { ok: true; fileName: string; text: string } | { ok: false; message: string };

const MAX_SIZES_BYTES: Record<FileKind, number> = { csv: MAX_CSV_BYTES, backup: MAX_BACKUP_BYTES };

const READ_FAILURE_MESSAGES: Record<FileKind, string> = {
  csv: 'This file couldn’t be read as text. In your spreadsheet, save it as “CSV UTF-8” and try again.',
  backup: 'This file couldn’t be read as a Depthmark backup. Check that it is the right file and is on this device.',
};

/** Lets the user choose a file and reads it, refusing an oversized one first. Resolves with null on cancel. */
export async function pickTextFile(files: FileService, kind: FileKind): Promise<PickedText | null> {
  const file = await files.pickFile(kind).catch(() => undefined);
  if (file === null) {
    return null;
  }
  if (file === undefined) {
    return { ok: false, message: 'The file couldn’t be opened. If it is in a cloud drive, download it first.' };
  }
  if (file.sizeBytes > MAX_SIZES_BYTES[kind]) {
    const limit = formatFileSize(MAX_SIZES_BYTES[kind]);
    return { ok: false, message: `This file is ${formatFileSize(file.sizeBytes)}, and the limit is ${limit}.` };
  }
  // On Android the picker's copy rejects an empty file, which would read as an encoding error.
  if (file.sizeBytes === 0) {
    return { ok: false, message: 'This file is empty.' };
  }
  return file.readText().then(
    text => ({ ok: true, fileName: file.name, text }),
    () => ({ ok: false, message: READ_FAILURE_MESSAGES[kind] }),
  );
}
