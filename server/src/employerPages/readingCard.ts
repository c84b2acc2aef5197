import { z } from 'zod';
import { columnLetter } from '../features/sheets/cells';
import { type Role, ROLE_NAMES, ROLES, rolesOf } from '../features/sheets/headings';
import type { Layout } from '../features/sheets/layout';
import type { FileToReview } from '../features/payroll/reviews';
import type { Import } from '../features/payroll/tables';
import { readInput } from './context';
import { type Html, html } from './html';
import { card, choice, field, postForm, submit, table, tick, type Viewer } from './parts';
import { payDateInput } from './uploads';

const choicesForm = z.looseObject({
  sheet: z.string().optional(),
  // Named apart from `payDate`, which is the choice of the file's pay date column.
  runDate: payDateInput.optional(),
  dateOrder: z.enum(['monthFirst', 'dayFirst']).optional().catch(undefined),
  decimalMark: z.enum(['.', ',']).optional().catch(undefined),
  payMethods: z.union([z.string(), z.array(z.string())]).optional(),
});

function letterOf({ columnOf }: Layout, role: Role): string {
  const column = columnOf[role];
  return column === undefined ? '' : columnLetter(column);
}

/** What the administrator set in the form of `readingCard`. */
export function readChoices(
  { kind, reading: { layout, choices } }: Import,
  body: unknown,
): Pick<FileToReview, 'choices' | 'payDate'> {
  const { sheet, runDate, dateOrder, decimalMark, payMethods, ...rest } = readInput(choicesForm, body);
  // A column that was only left as the form offered it is no choice, and so answers no later question.
  const chosen = rolesOf(kind).flatMap((role) => {
    const letter = readInput(z.string(), rest[role] ?? '');
    const isChosen = letter !== letterOf(layout, role) || choices.columns?.[role] !== undefined;
    return isChosen ? [[role, letter] as const] : [];
  });
  const choicesOfStyle = { sheet, dateOrder, decimalMark };
  // Another sheet has other columns.
  if (sheet !== undefined && sheet !== layout.sheet) return { payDate: runDate, choices: choicesOfStyle };
  const columns = Object.fromEntries(chosen);
  return {
    payDate: runDate,
    choices: {
      ...choicesOfStyle,
      columns,
      payMethods: payMethods === undefined ? undefined : [payMethods].flat(),
    },
  };
}

function styleChoice({ kind, reading: { choices } }: Import): Html {
  const asTheFile: [string, string] = ['', 'As the column shows'];
  return kind === 'roster'
    ? choice(
        'Order of dates',
        'dateOrder',
        [
          asTheFile,
          ['monthFirst', 'Month first: 03/04 is March 4'],
          ['dayFirst', 'Day first: 03/04 is April 3'],
        ],
        choices.dateOrder,
      )
    : choice(
        'Decimal mark',
        'decimalMark',
        [asTheFile, ['.', 'Point: 1,234.56'], [',', 'Comma: 1.234,56']],
        choices.decimalMark,
      );
}

function payMethodChoice({ reading: { layout, choices } }: Import): Html {
  if (!layout.payMethods) return html``;
  const box = (method: string): Html =>
    tick(
      'checkbox',
      method,
      html`name="payMethods" value="${method}" ${choices.payMethods?.includes(method) && 'checked'}`,
    );
  return html`<fieldset>
    <legend>Which pay methods go to wallets? Rows with another are skipped.</legend>
    ${layout.payMethods.map(box)}
  </fieldset>`;
}

function choicesFields(summary: Import): Html {
  const {
    kind,
    payDate,
    reading: { layout },
  } = summary;
  const columns = layout.columns.map(({ heading, sample }, index): [string, string] => [
    columnLetter(index),
    `${columnLetter(index)}: ${heading || 'no heading'}${sample && ` (${sample.slice(0, 24)})`}`,
  ]);
  const hasSheets = layout.sheetNames.length > 1;
  const columnChoice = (role: Role, isNeeded: boolean): Html => {
    const unchosen = role === 'employeeId' ? 'None: match on names' : 'Not read';
    return choice(
      ROLE_NAMES[role],
      role,
      [['', isNeeded ? 'Choose a column' : unchosen], ...columns],
      letterOf(layout, role),
      // The needed columns may be on another sheet.
      isNeeded && !hasSheets,
    );
  };
  return html`${payMethodChoice(summary)}
    <div class="fields">
      ${
        hasSheets &&
        choice(
          'Sheet',
          'sheet',
          layout.sheetNames.map((name) => [name, name]),
          layout.sheet,
        )
      }
      ${columnChoice('employeeId', kind === 'roster')}${columnChoice(ROLES[kind].value, true)}${styleChoice(summary)}
      ${payDate && field('Pay this run for', 'runDate', payDate, html`type="date" required`)}
    </div>
    <details>
      <summary>Optional columns</summary>
      <div class="fields">${ROLES[kind].optional.map((role) => columnChoice(role, false))}</div>
    </details>
    ${submit('Read the file this way', 'Reading the file', layout.question ? '' : 'quiet')}`;
}

function columnsTable({ columns, columnOf }: Layout, roles: Role[], indexes: number[]): Html {
  const roleNames = (index: number): string =>
    roles.flatMap((role) => (columnOf[role] === index ? ROLE_NAMES[role] : [])).join(', ');
  return table(indexes, [
    {
      heading: 'Column',
      cell: (index) => `${columnLetter(index)}: ${columns[index]?.heading || 'no heading'}`,
    },
    { heading: 'Read as', cell: roleNames },
    { heading: 'First value', cell: (index) => columns[index]?.sample, style: 'dim' },
  ]);
}

/** Which column was read as what, and the form that changes it. */
export function readingCard(viewer: Viewer, summary: Import): Html {
  const { layout, dateOrder } = summary.reading;
  const roles = rolesOf(summary.kind);
  const form = postForm(viewer.csrfToken, `/admin/imports/${summary.id}/choices`, choicesFields(summary));
  if (layout.question) {
    const found = columnsTable(layout, roles, [...layout.columns.keys()]);
    return html`${card('Choose how to read it', form)}${card('Columns in the file', found)}`;
  }

  const read = [...new Set(roles.flatMap((role) => layout.columnOf[role] ?? []))];
  const place = [
    layout.sheet && `Sheet "${layout.sheet}"`,
    layout.headerRow > 0 ? `Header in row ${layout.headerRow}` : 'No header',
  ];
  return card(
    'How the file was read',
    html`<p class="meta">${place.filter(Boolean).join(' · ')}</p>
      ${columnsTable(layout, roles, read)}
      ${
        summary.uploadId &&
        !summary.committedAt &&
        html`<details ${dateOrder && 'open'}>
          <summary>Read it another way</summary>
          ${form}
        </details>`
      }`,
  );
}
