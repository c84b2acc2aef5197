import type { WithProgress } from '../features/payroll/reports';
import type { Import, Run } from '../features/payroll/tables';
import { countText, dollars, timeText } from '../features/payroll/wording';
import { spellDate } from '../features/sheets/dates';
import { type Html, html } from './html';
import { badge, type Column, table } from './parts';

type Progress = WithProgress<Pick<Import, 'creditAt' | 'cancelledAt'>>;

export function stageOf({
  creditAt,
  cancelledAt,
  isWaiting,
}: Progress): 'Cancelled' | 'Scheduled' | 'Paying' | 'Paid' {
  if (cancelledAt) return 'Cancelled';
  if (!isWaiting) return 'Paid';
  return creditAt ? 'Scheduled' : 'Paying';
}

export function stageBadge(run: Progress): Html {
  const stage = stageOf(run);
  return badge(
    ({ Cancelled: 'dim', Scheduled: 'warn', Paying: 'warn', Paid: 'good' } as const)[stage],
    stage,
  );
}

export const payDateLink = (importId: string, payDate: string): Html =>
  html`<a href="/admin/imports/${importId}">${spellDate(payDate)}</a>`;

export const RUN_COLUMNS: Column<WithProgress<Run>>[] = [
  { heading: 'Pay date', cell: ({ id, payDate }) => payDateLink(id, payDate), style: 'whole' },
  { heading: 'Status', cell: stageBadge },
  { heading: 'File', cell: (run) => run.fileName, style: 'dim' },
];

export function runsTable(runs: WithProgress<Run>[]): Html {
  return table(
    runs,
    [
      ...RUN_COLUMNS,
      {
        heading: 'Entered',
        cell: (run) => run.committedAt && `${timeText(run.committedAt)} by ${run.committedBy}`,
        style: 'dim',
      },
      { heading: 'Payments', cell: (run) => countText(run.rowCount), style: 'amount' },
      { heading: 'Total', cell: (run) => dollars(run.totalMinor), style: 'amount' },
    ],
    'No runs yet. Add your employees to the roster, then upload a payroll file.',
  );
}
