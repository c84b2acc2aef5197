import { MAX_LENGTH } from '@wallet/core/limits';
import { type Cell, cellText, plainWords, quoted, type Sheet } from './cells';
import { looksLikeDate } from './dates';
import { type FileKind, type Role, ROLES } from './headings';
import type { Layout } from './layout';
import { MAX_ROWS, tooLarge } from './limits';
import { visitInSlices } from './slices';

/** Something to say about one row of a file. Rows count from 1, as in a spreadsheet. */
export interface RowNote {
  row: number;
  employeeId?: string | undefined;
  message: string;
}

/** A row under the header, cut down to the columns that are read. */
export interface TableRow {
  row: number;
  employeeId: string;
  /** The net pay or the date of birth. */
  value: Cell;
  texts: Partial<Record<Role, string>>;
  /** The words that mark it as a totals row. */
  totalsLabel?: string | undefined;
  /** The words that mark its payment as void. */
  voidMark?: string | undefined;
  /** Why its cells cannot be trusted. */
  fault?: string | undefined;
  /** Whether the fault also casts doubt on the rows after it, so that it counts even in a heading. */
  breaksTable?: boolean;
}

export function noteOn({ row, employeeId }: TableRow, message: string): RowNote {
  return { row, employeeId: employeeId || undefined, message };
}

/** Is shown each row under the header that is not blank, with all of its cells. */
export type RowWatcher = (cells: Cell[], row: number) => void;

/** A spreadsheet's own limit, which a file of mostly blank rows can reach. */
const MAX_ROWS_WITH_BLANKS = 1_048_576;
const ID_WITH_DIGITS = /^(?!\d+\/\d+\/\d+$)(?:\w{1,3} )?(?=\S*\d)[^\s:]+$/;
const ID_OF_LETTERS = /^\p{L}[^\s:]*$/u;
/** Sum and Suma are also people's names. */
const TOTALS_WORD =
  /\b(?:sub ?)?total(?:s|es)?\b|\bsummary$|^sum(?:as?)?(?:$| (?:of|del?|general|iguales)\b)/;
const TOTALS_ONLY = /^(?:(?:grand|gran|sub|employee|company|report) ?)?total(?:s|es)?(?: general)?:?$/i;

function readEmployeeId(cell: Cell | undefined): string {
  if (typeof cell === 'object' && /^\d(?:\.\d+)?e\+?\d+$/i.test(cell.stored)) {
    return Number.isSafeInteger(Number(cell.stored)) ? String(Number(cell.stored)) : cell.stored;
  }
  // Tools that take IDs for numbers write 1101 as 1101.0 or 1,101.
  return cellText(cell)
    .normalize('NFKC')
    .replace(/^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.0+)?$/, (_, whole: string) => whole.replaceAll(',', ''));
}

function totalsLabelOf(cells: Cell[], { employeeId, texts }: TableRow): string | undefined {
  const label = cells.find((cell) => {
    if (typeof cell !== 'string' || !/total|sum/i.test(cell)) return false;
    const text = cellText(cell);
    // Beside an ID, "Total Rewards" is a department.
    const namesRow = !employeeId || text === employeeId || text === texts.name;
    return namesRow ? TOTALS_WORD.test(plainWords(text)) : TOTALS_ONLY.test(text);
  });
  return label && plainWords(cellText(label));
}

/** Systems put "Void" in a column of check types, in a memo, or as a heading over yes and no. */
function voidMarkOf(cells: Cell[], voidColumn: number, name: string | undefined): string | undefined {
  if (/^(?:y|yes|true|1|x|v)$/i.test(cellText(cells[voidColumn]))) return 'Void';
  const mark = cells.find((cell) => typeof cell === 'string' && /^\W*void(?:ed)?\b/i.test(cell));
  return cellText(mark) === name ? undefined : mark && cellText(mark);
}

function tableFault(cells: Cell[], idHeading: string): string | undefined {
  if (idHeading && cells.includes(idHeading)) {
    return 'A second table with other columns starts here. Upload each table as its own file.';
  }
  return cells.some((cell) => typeof cell === 'string' && cell.startsWith('"') && /[\r\n]/.test(cell))
    ? 'A quotation mark is not closed, so this row runs into the next.'
    : undefined;
}

/** A separator out of place moves cells under the wrong heading, as "1,234.56" unquoted does. */
function shiftFault(cells: Cell[], header: Cell[], valueColumn: number): string | undefined {
  const [value, next] = [cellText(cells[valueColumn]), cellText(cells[valueColumn + 1])];
  const spillsOver = header.length > 0 && cells.slice(header.length).some((cell) => cellText(cell));
  const hasRoomToSplit = cells.length > header.length || !cellText(header[valueColumn + 1]);
  const isSplit =
    header.length > 0 && hasRoomToSplit && /^\W*\d{1,3}$/.test(value) && /^\d{2,3}(?:\.\d\d?)?$/.test(next);
  return spillsOver || isSplit
    ? 'The row has more cells than the header. Put quotation marks around a name or an amount that has a comma in it.'
    : undefined;
}

async function collectLines(
  sheet: Sheet,
  layout: Layout,
  kind: FileKind,
  watch?: RowWatcher,
): Promise<TableRow[]> {
  const { employeeId: idColumn = 0, [ROLES[kind].value]: valueColumn = 0 } = layout.columnOf;
  const otherColumns = ROLES[kind].optional.flatMap((role) => {
    const column = layout.columnOf[role];
    return column === undefined ? [] : [{ role, column }];
  });
  const header = sheet.head[layout.headerRow - 1] ?? [];
  const idHeading = cellText(header[idColumn]);
  const voidColumn = layout.columns.findIndex(({ heading }) => /^(?:is ?)?void/i.test(heading));
  const signature = (cells: Cell[]): string =>
    `${cellText(cells[idColumn])}\n${cellText(cells[valueColumn])}`;
  const repeatedOnEachPage = new Set(sheet.head.slice(0, layout.headerRow).map(signature));
  repeatedOnEachPage.delete('\n');

  const lines: TableRow[] = [];
  let row = 0;
  for await (const batch of sheet.batches()) {
    for (const cells of batch) {
      row += 1;
      if (row <= layout.headerRow || !cells.some((cell) => cellText(cell))) continue;
      watch?.(cells, row);
      const line: TableRow = {
        row,
        employeeId: readEmployeeId(cells[idColumn]),
        value: cells[valueColumn] ?? '',
        texts: {},
      };
      for (const { role, column } of otherColumns) line.texts[role] = cellText(cells[column]);
      line.totalsLabel = totalsLabelOf(cells, line);
      const mayBeRepeat = !line.totalsLabel || line.employeeId === idHeading;
      if (mayBeRepeat && !ID_WITH_DIGITS.test(line.employeeId) && repeatedOnEachPage.has(signature(cells)))
        continue;
      // A label can stand on the ruled line above its figures.
      const above = lines.at(-1);
      const isUnderRule = above?.row === row - 1 && /^[-=_]{2,}$/.test(cellText(above.value));
      if (isUnderRule && !line.employeeId && !line.texts.name) line.totalsLabel ??= above.totalsLabel;
      if (kind === 'payroll') line.voidMark = voidMarkOf(cells, voidColumn, line.texts.name);
      line.fault = tableFault(cells, idHeading);
      if (line.fault) line.breaksTable = true;
      else if (sheet.name === undefined) line.fault = shiftFault(cells, header, valueColumn);
      lines.push(line);
    }
    // Totals and headings may come on top of the limit; the rows of people are counted exactly later.
    if (lines.length > MAX_ROWS * 1.1 || row > MAX_ROWS_WITH_BLANKS)
      throw tooLarge('The file has too many rows');
  }
  return lines;
}

function employeeIdFault(employeeId: string): string | undefined {
  if (employeeId.length > MAX_LENGTH.employeeId)
    return `The employee ID is longer than ${MAX_LENGTH.employeeId} characters.`;
  if (/^#[A-Z/0]+[!?]?$/.test(employeeId)) return `The employee ID is the spreadsheet error ${employeeId}.`;
  return /^\d[.,]\d+E\+?\d+$/i.test(employeeId)
    ? `A spreadsheet shortened the employee ID to ${employeeId}. Format that column as text and export it again.`
    : undefined;
}

/**
 * The rows of people and of totals. Headings and footers between them are listed in `leftOut`: those are the rows
 * with neither something like an ID nor something like a value.
 */
export async function readLines(
  sheet: Sheet,
  layout: Layout,
  kind: FileKind,
  isValue: (cell: Cell) => boolean,
  watch?: RowWatcher,
): Promise<{ lines: TableRow[]; leftOut: RowNote[] }> {
  const all = await collectLines(sheet, layout, kind, watch);
  const idsHaveDigits = all.some(({ employeeId }) => ID_WITH_DIGITS.test(employeeId));

  const lines: TableRow[] = [];
  const leftOut: RowNote[] = [];
  let people = 0;
  await visitInSlices(all, (line) => {
    // Among IDs with digits, a word alone on its row is a heading, such as a department.
    const mayBeLetters = !idsHaveDigits || Boolean(cellText(line.value) || line.texts.name);
    const hasId =
      ID_WITH_DIGITS.test(line.employeeId) || (mayBeLetters && ID_OF_LETTERS.test(line.employeeId));
    const mayBeOwed = !line.employeeId && /\d/.test(cellText(line.value)) && Boolean(line.texts.name);
    // A page's footer puts its date and its number wherever they fall.
    const isPageFooter = !cellText(line.value) && looksLikeDate(line.texts.name ?? '');
    if ((hasId && !isPageFooter) || mayBeOwed || line.breaksTable || isValue(line.value)) {
      if (!line.totalsLabel) people += 1;
      line.fault ??= employeeIdFault(line.employeeId);
      lines.push(line);
    } else {
      const text = line.employeeId || line.texts.name || cellText(line.value);
      leftOut.push({
        row: line.row,
        message: `Left out as a heading or a footer${text && `: ${quoted(text)}`}.`,
      });
    }
  });
  if (people > MAX_ROWS) throw tooLarge('The file has too many rows');
  return { lines, leftOut };
}
