export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_ROWS = 200_000;
export const LIMITS_TEXT = '200,000 rows and 50 MB';

/** A file that gives no table at all. The message says what to do about it. */
export class FileRefusal extends Error {
  constructor(
    message: string,
    readonly code: 'FILE_UNREADABLE' | 'TOO_LARGE' = 'FILE_UNREADABLE',
  ) {
    super(message);
  }
}

export function tooLarge(what: string): FileRefusal {
  return new FileRefusal(`${what}. The limit is ${LIMITS_TEXT}: split it into smaller files.`, 'TOO_LARGE');
}
