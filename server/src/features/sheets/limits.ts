import { MAX_UPLOAD_BYTES } from '@wallet/core/limits';
import { Refusal } from '../../refusal';

export const MAX_FILE_BYTES = MAX_UPLOAD_BYTES;
export const MAX_ROWS = 200_000;
export const LIMITS_TEXT = '200,000 rows and 50 MB';

/** For a file that gives no table at all. The message says what to do about it. */
export function unreadable(message: string): Refusal {
  return new Refusal('FILE_UNREADABLE', message);
}

export function tooLarge(what: string): Refusal {
  return new Refusal('TOO_LARGE', `${what}. The limit is ${LIMITS_TEXT}: split it into smaller files.`);
}
