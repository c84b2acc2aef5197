import type { Sheet } from './cells';
import { unreadable, MAX_FILE_BYTES, tooLarge } from './limits';
import { textSheets } from './textSheets';
import { workbookSheets } from './workbookSheets';

const SAVE_AS = 'Open it and save it as an Excel workbook (.xlsx) or as CSV.';
const EXPORT = 'Export the report from your payroll system as CSV or as an Excel workbook (.xlsx).';

interface UnreadFormat {
  /** Matches the file's first bytes, read as Latin-1. */
  start: RegExp;
  /** The name of a part that tells this format from others in the same container. */
  part?: string | Buffer;
  message: string;
}

const ZIP = /^PK\x03\x04/; // eslint-disable-line no-control-regex -- a file signature
const OLD_OFFICE = /^\xd0\xcf.\xe0/s;

const UNREAD_FORMATS: UnreadFormat[] = [
  {
    start: OLD_OFFICE,
    part: Buffer.from('EncryptedPackage', 'utf16le'),
    message: 'This workbook is password-protected. Open it, remove the password and save it again.',
  },
  { start: OLD_OFFICE, message: `This is an Excel 97-2003 file (.xls). ${SAVE_AS}` },
  { start: ZIP, part: 'vnd.oasis.opendocument', message: `This is an OpenDocument file (.ods). ${SAVE_AS}` },
  {
    start: ZIP,
    part: 'Index/Document.iwa',
    message:
      'This is an Apple Numbers file (.numbers). In Numbers, choose File, Export To, then Excel or CSV.',
  },
  { start: ZIP, part: 'xl/workbook.bin', message: `This is a binary Excel workbook (.xlsb). ${SAVE_AS}` },
  { start: ZIP, part: 'word/document.xml', message: `This is a Word document. ${EXPORT}` },
  { start: /^%PDF-/, message: `This is a PDF. ${EXPORT}` },
  { start: /^\{\\rtf/, message: `This is a rich text document (.rtf). ${EXPORT}` },
  { start: /^(?:\x89PNG|\xff\xd8\xff|GIF8)/, message: `This is a picture. ${EXPORT}` },
  {
    start: /^(?:.\x8b|7z\xbc\xaf|Rar!)/s,
    message: 'This is a compressed archive. Unpack it and upload the CSV or .xlsx file inside.',
  },
  {
    start: /^\W*(?:<(?:!doctype html|html|table|meta|head|body|style|div)\b|MIME-Version:)/i,
    message: `This is a web page (HTML), though its name may end in .xls. ${SAVE_AS}`,
  },
  { start: /^\W*<(?:\?xml|Workbook)\b/, message: `This is an XML file. ${SAVE_AS}` },
  { start: /^[\s\xef\xbb\xbf]*(?:\[\s*)?\{\s*"/, message: `This is a JSON file. ${EXPORT}` },
  { start: /^101[ \d]\d{9}.{21}094101/, message: `This is a bank's NACHA (ACH) file. ${EXPORT}` },
];

/** Opens a file by its content, since names and media types are often wrong. */
export async function openSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw tooLarge('The file is larger than 50 MB');
  const firstBytes = bytes.toString('latin1', 0, 200);
  const unread = UNREAD_FORMATS.find(
    ({ start, part }) => start.test(firstBytes) && (!part || bytes.includes(part)),
  );
  if (unread) throw unreadable(unread.message);
  if (!ZIP.test(firstBytes)) return textSheets(bytes);
  if (bytes.includes('xl/')) return workbookSheets(bytes);
  throw unreadable('This is a ZIP archive. Unpack it and upload the CSV or .xlsx file inside.');
}
