import { guess_bytes as guessBytes } from 'ftfy-js';
import type { Sheet } from './cells';
import { MAX_FILE_BYTES, tooLarge, unreadable } from './limits';
import { whyUnread, workbookFormatOf } from './signatures';
import { textSheets } from './textSheets';

const decode = (bytes: Buffer): string => guessBytes(bytes)[0];

/** Opens a file by its content, since names and media types are often wrong. */
export async function openSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw tooLarge('The file is larger than 50 MB');
  const objection = whyUnread(bytes);
  if (objection) throw unreadable(objection);
  const format = workbookFormatOf(bytes);
  return format
    ? (await import('./workbookSheets')).workbookSheets(bytes, format, decode)
    : textSheets(bytes, decode);
}
