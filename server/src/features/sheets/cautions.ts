import { type Cell, cellText, quoted, type Sheet } from './cells';
import { dateStyleOf, readDate, spellDate } from './dates';
import { isToDateHeading } from './headings';
import type { Layout } from './layout';

const MAX_DATES = 1000;
const PAY_DATE_LABEL = /^(?:pay ?day|pay date|check date|fecha de pago)\W*/i;
/** How a workbook's number formats name the dollar sign of Mexico and of Canada. */
const OTHER_DOLLAR_FORMAT = /\[\$\$-(?:80A|1009|es-MX|en-CA)\]/i;

/** Looks, outside the columns that are paid from, for signs that a payroll file is not what it is taken for. */
export class PayrollCautions {
  private readonly dates = new Set<string>();
  private readonly found = new Set<string>();

  constructor(
    sheet: Sheet,
    private readonly layout: Layout,
  ) {
    const titles = sheet.head.slice(0, Math.max(layout.headerRow - 1, 0));
    for (const cells of titles) this.notePayDateLine(cells);
    const [toDate] = titles.map((cells) => cellText(cells[0])).filter(isToDateHeading);
    if (toDate) this.found.add(`The title says ${quoted(toDate)}. Check that this is the pay of one period.`);
  }

  /** Takes each row under the header. */
  see(cells: Cell[]): void {
    const { netPay = 0, payDate } = this.layout.columnOf;
    const paid = cells[netPay] ?? '';
    this.notePayDateLine(cells);
    if (payDate !== undefined) this.noteDate(cellText(cells[payDate]));
    if (typeof paid === 'object' && OTHER_DOLLAR_FORMAT.test(paid.format ?? ''))
      this.found.add(
        "The workbook shows the pay in another currency's dollar sign. It is paid as US dollars.",
      );
  }

  /** A report over several pay dates, or last week's file, is an easy mistake to make. */
  warnings(payDate: string): string[] {
    const texts = [...this.dates];
    const { order, assumed } = dateStyleOf(texts);
    const dates = texts
      .filter((text) => !(assumed && readDate(text, 'dayFirst', '2099') === payDate))
      .flatMap((text) => readDate(text, order, '2099') ?? []);
    const others = [...new Set(dates)].filter((date) => date !== payDate);
    if (others.length === 0) return [...this.found];
    const listed = others.slice(0, 3).map(spellDate).join('; ') + (others.length > 3 ? ' and more' : '');
    return [
      ...this.found,
      `The file has rows dated ${listed}, but every row will be paid as wages of ${spellDate(payDate)}.`,
    ];
  }

  /** Reads a line such as "Pay day: 01/08/2027", in one cell or two. */
  private notePayDateLine([label, next]: Cell[]): void {
    if (typeof label !== 'string' || !PAY_DATE_LABEL.test(label)) return;
    this.noteDate(label.replace(PAY_DATE_LABEL, '').replace(/ - .*/, '') || cellText(next));
  }

  private noteDate(text: string): void {
    if (this.dates.size < MAX_DATES) this.dates.add(text);
  }
}
