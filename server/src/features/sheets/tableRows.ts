import { MAX_LENGTH } from '@wallet/core/limits';
import { type Cell, cellText, plainWords, quoted, type RowVisitor, type Sheet } from './cells';
import { looksLikeDate } from './dates';
import { BARE_AMOUNT_RANK, type FileKind, meaningOf, type Role, ROLES, whyNotNetPay } from './headings';
import type { Layout } from './layout';
import { MAX_ROWS, tooLarge } from './limits';
import { fullName } from './names';

/** Something to say about one row of a file. Rows count from 1, as in a spreadsheet. */
export interface RowNote {
  row: number;
  employeeId?: string | undefined;
  name?: string | undefined;
  message: string;
}

/** A row under the header, cut down to the columns that are read. */
export interface TableRow {
  row: number;
  employeeId: string;
  name: string;
  /** The net pay or the date of birth. */
  value: Cell;
  texts: Partial<Record<Role, string>>;
  /** The words that mark it as a totals row. */
  totalsLabel?: string | undefined;
  /** A word for a sum that is also a name, where a person could stand. */
  sumWord?: string | undefined;
  /** Cells under headings such as "Check Amount", which could also be the pay. */
  otherAmounts?: { column: number; cell: Cell }[];
  /** The words that mark its payment as void. */
  voidMark?: string | undefined;
  /** Why its cells cannot be trusted. */
  fault?: string | undefined;
  /** Whether the fault also casts doubt on the rows after it, so that it counts even in a heading. */
  breaksTable?: boolean;
}

export function noteOn({ row, employeeId, name }: TableRow, message: string): RowNote {
  return { row, employeeId: employeeId || undefined, name: name || undefined, message };
}

/** A spreadsheet's own limit, which a file of mostly blank rows can reach. */
const MAX_ROWS_WITH_BLANKS = 1_048_576;
const ID_WITH_DIGITS = /^(?!\d+\/\d+\/\d+$)(?:\w{1,3} )?(?=\S*\d)[^\s:]+$/;
const ID_OF_LETTERS = /^\p{L}[^\s:]*$/u;
const TOTALS_WORD = /\b(?:sub ?)?total(?:s|es)?\b|\bsummary$|^sum(?:as?)? (?:of|general|iguales)\b/;
const SUM_WORD = /^sum(?:as?)?(?:$| del?\b)/;
const TOTALS_ONLY = /^(?:(?:grand|gran|sub|employee|company|report) ?)?total(?:s|es)?(?: general)?:?$/i;

function readEmployeeId(cell: Cell | undefined): string {
  if (typeof cell === 'object' && cell.padded) return cell.padded;
  if (typeof cell === 'object' && /^\d(?:\.\d+)?e\+?\d+$/i.test(cell.stored)) {
    return Number.isSafeInteger(Number(cell.stored)) ? String(Number(cell.stored)) : cell.stored;
  }
  // Tools that take IDs for numbers write 1101 as 1101.0 or 1,101.
  return cellText(cell)
    .normalize('NFKC')
    .replace(/^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.0+)?$/, (_, whole: string) => whole.replaceAll(',', ''));
}

function markTotals(line: TableRow, cells: Cell[], byName: boolean): void {
  const { employeeId, name, texts } = line;
  const isSomebody = Boolean(byName ? name : employeeId);
  const labels = cells.filter((cell) => typeof cell === 'string' && /total|sum/i.test(cell)).map(cellText);
  for (const text of labels) {
    const words = plainWords(text);
    // Beside a person, "Total Rewards" is a department.
    const namesRow = !isSomebody || [employeeId, texts.name, texts.lastName, texts.firstName].includes(text);
    if (namesRow ? TOTALS_WORD.test(words) : TOTALS_ONLY.test(text)) line.totalsLabel ??= words;
    else if (!isSomebody && SUM_WORD.test(words)) line.totalsLabel ??= words;
    else if ((text === employeeId || text === name) && SUM_WORD.test(words)) line.sumWord = words;
  }
}

function otherAmountColumns({ columns, columnOf }: Layout): number[] {
  return columns.flatMap(({ heading }, index) => {
    const meaning = meaningOf(heading);
    const isPay = meaning?.role === 'netPay' && meaning.rank < BARE_AMOUNT_RANK && !whyNotNetPay(heading);
    return isPay && index !== columnOf.netPay ? [index] : [];
  });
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

function collectRows(sheet: Sheet, layout: Layout, kind: FileKind, watch?: RowVisitor): TableRow[] {
  const { employeeId: idColumn, name, lastName, [ROLES[kind].value]: valueColumn = 0 } = layout.columnOf;
  const byName = idColumn === undefined;
  const whoColumn = idColumn ?? name ?? lastName ?? 0;
  const otherColumns = ROLES[kind].optional.flatMap((role) => {
    const column = layout.columnOf[role];
    return column === undefined ? [] : [{ role, column }];
  });
  const amountColumns = kind === 'payroll' ? otherAmountColumns(layout) : [];
  const header = sheet.head[layout.headerRow - 1] ?? [];
  const whoHeading = cellText(header[whoColumn]);
  const voidColumn = layout.columns.findIndex(({ heading }) => /^(?:is ?)?void/i.test(heading));
  const signature = (cells: Cell[]): string =>
    `${cellText(cells[whoColumn])}\n${cellText(cells[valueColumn])}`;
  const repeatedOnEachPage = new Set(sheet.head.slice(0, layout.headerRow).map(signature));
  repeatedOnEachPage.delete('\n');

  const lines: TableRow[] = [];
  sheet.visitRows((cells, row) => {
    // Totals and headings may come on top of the limit; the rows of people are counted exactly later.
    if (lines.length > MAX_ROWS * 1.1 || row > MAX_ROWS_WITH_BLANKS)
      throw tooLarge('The file has too many rows');
    if (row <= layout.headerRow || !cells.some((cell) => cellText(cell))) return;
    watch?.(cells, row);
    const texts: TableRow['texts'] = {};
    for (const { role, column } of otherColumns) texts[role] = cellText(cells[column]);
    const employeeId = byName ? '' : readEmployeeId(cells[idColumn]);
    const line: TableRow = { row, employeeId, name: fullName(texts), value: cells[valueColumn] ?? '', texts };
    markTotals(line, cells, byName);
    const mayBeRepeat = !line.totalsLabel || cellText(cells[whoColumn]) === whoHeading;
    if (mayBeRepeat && !ID_WITH_DIGITS.test(employeeId) && repeatedOnEachPage.has(signature(cells))) return;
    // A label can stand on the ruled line above its figures.
    const above = lines.at(-1);
    const isUnderRule = above?.row === row - 1 && /^[-=_]{2,}$/.test(cellText(above.value));
    if (isUnderRule && !employeeId && !line.name) line.totalsLabel ??= above.totalsLabel;
    if (kind === 'payroll') line.voidMark = voidMarkOf(cells, voidColumn, texts.name);
    if (amountColumns.length > 0)
      line.otherAmounts = amountColumns.map((column) => ({ column, cell: cells[column] ?? '' }));
    line.fault = tableFault(cells, whoHeading);
    if (line.fault) line.breaksTable = true;
    else if (sheet.name === undefined) line.fault = shiftFault(cells, header, valueColumn);
    lines.push(line);
  });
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
export function readTableRows(
  sheet: Sheet,
  layout: Layout,
  kind: FileKind,
  isValue: (cell: Cell) => boolean,
  watch?: RowVisitor,
): { lines: TableRow[]; leftOut: RowNote[] } {
  const all = collectRows(sheet, layout, kind, watch);
  const byName = layout.columnOf.employeeId === undefined;
  const idsHaveDigits = all.some(({ employeeId }) => ID_WITH_DIGITS.test(employeeId));

  const lines: TableRow[] = [];
  const leftOut: RowNote[] = [];
  let people = 0;
  for (const line of all) {
    if (line.sumWord && idsHaveDigits && !/\d/.test(line.employeeId) && !line.name)
      line.totalsLabel = line.sumWord;
    // Among IDs with digits, a word alone on its row is a heading, such as a department.
    const mayBeLetters = !idsHaveDigits || Boolean(cellText(line.value) || line.name);
    const hasId =
      ID_WITH_DIGITS.test(line.employeeId) || (mayBeLetters && ID_OF_LETTERS.test(line.employeeId));
    const isRuled = /^[-=_]{2,}$/.test(cellText(line.value));
    const mayBeOwed =
      !line.employeeId && Boolean(line.name) && (byName ? !isRuled : /\d/.test(cellText(line.value)));
    // A page's footer puts its date and its number wherever they fall.
    const isPageFooter = !cellText(line.value) && looksLikeDate(line.name ?? '');
    if ((hasId && !isPageFooter) || mayBeOwed || line.breaksTable || isValue(line.value)) {
      if (!line.totalsLabel) people += 1;
      line.fault ??= employeeIdFault(line.employeeId);
      lines.push(line);
    } else {
      const text = line.employeeId || line.name || cellText(line.value);
      leftOut.push({
        row: line.row,
        message: `Left out as a heading or a footer${text && `: ${quoted(text)}`}.`,
      });
    }
  }
  if (people > MAX_ROWS) throw tooLarge('The file has too many rows');
  return { lines, leftOut };
}
