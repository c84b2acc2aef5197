import type { WorkbookFormat } from './workbookSheets';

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
const MARKUP = /^\W*<(?:!|\?xml|(?:html|table|meta|head|body|style|div|Workbook)\b)/i;

const UNREAD_FORMATS: UnreadFormat[] = [
  {
    start: OLD_OFFICE,
    part: Buffer.from('EncryptedPackage', 'utf16le'),
    message: 'This workbook is password-protected. Open it, remove the password and save it again.',
  },
  {
    start: OLD_OFFICE,
    part: Buffer.from('WordDocument', 'utf16le'),
    message: `This is a Word document. ${EXPORT}`,
  },
  {
    start: ZIP,
    part: 'Index/Document.iwa',
    message:
      'This is an Apple Numbers file (.numbers). In Numbers, choose File, Export To, then Excel or CSV.',
  },
  { start: ZIP, part: 'word/document.xml', message: `This is a Word document. ${EXPORT}` },
  { start: /^%PDF-/, message: `This is a PDF. ${EXPORT}` },
  { start: /^\{\\rtf/, message: `This is a rich text document (.rtf). ${EXPORT}` },
  { start: /^(?:\x89PNG|\xff\xd8\xff|GIF8)/, message: `This is a picture. ${EXPORT}` },
  {
    start: /^(?:.\x8b|7z\xbc\xaf|Rar!)/s,
    message: 'This is a compressed archive. Unpack it and upload the CSV or .xlsx file inside.',
  },
  {
    start: /^\W*MIME-Version:/i,
    message: `This is a web archive (.mht), though its name may end in .xls. ${SAVE_AS}`,
  },
  { start: /^[\s\xef\xbb\xbf]*(?:\[\s*)?\{\s*"/, message: `This is a JSON file. ${EXPORT}` },
  { start: /^101[ \d]\d{9}.{21}094101/, message: `This is a bank's NACHA (ACH) file. ${EXPORT}` },
];

const firstBytesOf = (bytes: Buffer): string => bytes.toString('latin1', 0, 200);

export function workbookFormatOf(bytes: Buffer): WorkbookFormat | undefined {
  const firstBytes = firstBytesOf(bytes);
  if (ZIP.test(firstBytes)) return 'archive';
  if (OLD_OFFICE.test(firstBytes)) return 'binary';
  // In UTF-16 every other byte of a tag is zero.
  return MARKUP.test(firstBytes.replaceAll('\0', '')) ? 'markup' : undefined;
}

/** Names a format that is not read, and what to do instead. */
export function whyUnread(bytes: Buffer): string | undefined {
  const firstBytes = firstBytesOf(bytes);
  const unread = UNREAD_FORMATS.find(
    ({ start, part }) => start.test(firstBytes) && (!part || bytes.includes(part)),
  );
  if (unread) return unread.message;
  const lacks = (...parts: string[]): boolean => !parts.some((part) => bytes.includes(part));
  if (ZIP.test(firstBytes) && lacks('xl/', 'xl\\', 'content.xml'))
    return 'This is a ZIP archive. Unpack it and upload the CSV or .xlsx file inside.';
  if (/^\W*<\?xml/.test(firstBytes) && lacks('Workbook', '<table')) return `This is an XML file. ${EXPORT}`;
  return MARKUP.test(firstBytes) && !lacks('<frameset')
    ? `This web page keeps its table in another file. ${SAVE_AS}`
    : undefined;
}
