import { z } from 'zod';
import { columnLetter } from '../features/payroll/files/cells';
import { ROLE_NAMES, rolesOf } from '../features/payroll/files/headings';
import type { FileToReview } from '../features/payroll/reviews';
import type { Import } from '../features/payroll/tables';
import { readInput } from './context';
import { type Html, html } from './html';
import { card, choice, field, postForm, submit, table, type Viewer } from './parts';
import { payDateInput } from './uploads';

const choicesForm = z.looseObject({
  sheet: z.string().optional(),
  // Named apart from `payDate`, which is the choice of the file's pay date column.
  runDate: payDateInput.optional(),
  dateOrder: z.enum(['monthFirst', 'dayFirst']).optional().catch(undefined),
  decimalMark: z.enum(['.', ',']).optional().catch(undefined),
});

/** What the administrator set in the form of `readingCard`. */
export function readChoices(
  { kind, reading: { layout } }: Import,
  body: unknown,
): Pick<FileToReview, 'choices' | 'payDate'> {
  const { sheet, runDate, dateOrder, decimalMark, ...rest } = readInput(choicesForm, body);
  const chosen = rolesOf(kind).map(
    (role) => [role, readInput(z.string().optional(), rest[role] ?? '')] as const,
  );
  // Another sheet has other columns.
  const columns = sheet === undefined || sheet === layout.sheet ? Object.fromEntries(chosen) : undefined;
  return { payDate: runDate, choices: { sheet, dateOrder, decimalMark, columns } };
}

function choicesFields({ kind, payDate, reading: { layout, choices } }: Import): Html {
  const columns = layout.columns.map(({ heading, sample }, index): [string, string] => [
    columnLetter(index),
    `${columnLetter(index)}: ${heading || 'no heading'}${sample && ` (${sample.slice(0, 24)})`}`,
  ]);
  const columnChoices = rolesOf(kind).map((role) => {
    const column = layout.columnOf[role];
    return choice(
      ROLE_NAMES[role],
      role,
      [['', 'Not read'], ...columns],
      column === undefined ? '' : columnLetter(column),
    );
  });
  const asTheFile: [string, string] = ['', 'As the column shows'];
  return html`<div class="fields">
      ${
        layout.sheetNames.length > 1 &&
        choice(
          'Sheet',
          'sheet',
          layout.sheetNames.map((name) => [name, name]),
          layout.sheet,
        )
      }
      ${columnChoices}
      ${
        kind === 'roster'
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
          : [
              choice(
                'Decimal mark',
                'decimalMark',
                [asTheFile, ['.', 'Point: 1,234.56'], [',', 'Comma: 1.234,56']],
                choices.decimalMark,
              ),
              field('Pay this run for', 'runDate', payDate ?? '', html`type="date" required`),
            ]
      }
    </div>
    ${submit('Read the file this way', 'Reading the file', layout.question ? '' : 'quiet')}`;
}

/** Which column was read as what, and the form that changes it. */
export function readingCard(viewer: Viewer, summary: Import): Html {
  const { layout, dateOrder } = summary.reading;
  const form = postForm(viewer.csrfToken, `/admin/imports/${summary.id}/choices`, choicesFields(summary));
  if (layout.question) return card('Choose the columns', form);

  const read = rolesOf(summary.kind).flatMap((role) => {
    const index = layout.columnOf[role];
    return index === undefined ? [] : [{ role, letter: columnLetter(index), ...layout.columns[index] }];
  });
  const place = [
    layout.sheet && `Sheet "${layout.sheet}"`,
    layout.headerRow > 0 ? `Header in row ${layout.headerRow}` : 'No header',
  ];
  return card(
    'How the file was read',
    html`<p class="meta">${place.filter(Boolean).join(' · ')}</p>
      ${table(
        read,
        [
          { heading: 'Column', cell: ({ letter, heading }) => `${letter}: ${heading || 'no heading'}` },
          { heading: 'Read as', cell: ({ role }) => ROLE_NAMES[role] },
          { heading: 'First value', cell: ({ sample }) => sample, style: 'dim' },
        ],
        '',
      )}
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
