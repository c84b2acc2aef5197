import { defineTable, tableWriter } from '../../db/table';
import type { DateOrder } from '../sheets/dates';
import type { FileKind } from '../sheets/headings';
import type { Layout } from '../sheets/layout';
import type { ReadingChoices } from '../sheets/readFile';

/** Who acts. Every query of this feature is limited to their employer. */
export interface Actor {
  id: string;
  employerId: string;
  email: string;
}

/** Stands for the administrator, in the log, where the server or the operator acted. */
export const OUR_SIDE = 'Payroll Wallet';

/** A run under another pay date that a file may repeat. */
export interface SimilarRun {
  id: string;
  payDate: string;
  reason: string;
}

/** How a file was read, and what its review found. */
export interface Reading {
  layout: Layout;
  choices: ReadingChoices;
  warnings: string[];
  dateOrder?: DateOrder | undefined;
  /** How many runs its pay date had at the review. */
  earlierRunCount?: number;
  similar?: SimilarRun[];
  /** Pay far above the employee's usual: how many rows, and the first few in words. */
  unusual?: { count: number; first: string[] } | undefined;
}

export interface Import {
  id: string;
  employerId: string;
  kind: FileKind;
  fileName: string;
  uploadId: string | null;
  payDate: string | null;
  fingerprint: string | null;
  reading: Reading;
  /** The rows that would be applied, or were. */
  rowCount: number;
  totalMinor: bigint;
  problemCount: number;
  createdAt: Date;
  committedAt: Date | null;
  committedBy: string | null;
  /** When a scheduled run is credited. */
  creditAt: Date | null;
  cancelledAt: Date | null;
  cancelledBy: string | null;
  /** What has gone back to the funding. */
  returnedMinor: bigint;
}

export type Run = Import & { payDate: string };

export const isRun = (upload: Import): upload is Run => upload.kind === 'payroll';

export const imports = defineTable<Import>('imports', {
  id: 'uuid',
  employerId: 'uuid',
  kind: 'text',
  fileName: 'text',
  uploadId: 'uuid',
  payDate: 'date',
  fingerprint: 'text',
  reading: 'json',
  rowCount: 'integer',
  totalMinor: 'bigint',
  problemCount: 'integer',
  createdAt: 'timestamptz',
  committedAt: 'timestamptz',
  committedBy: 'text',
  creditAt: 'timestamptz',
  cancelledAt: 'timestamptz',
  cancelledBy: 'text',
  returnedMinor: 'bigint',
});

export const countReturned = tableWriter<{ id: string; amountMinor: bigint }>(
  'imports',
  `update imports set returned_minor = returned_minor + given.minor
   from (select id, sum(minor) as minor from unnest($1::uuid[], $2::bigint[]) as part (id, minor) group by id) as given
   where imports.id = given.id`,
  (rows) => [rows.map(({ id }) => id), rows.map(({ amountMinor }) => amountMinor)],
);

export const OUTCOMES = [
  'problem',
  'pay',
  'returned',
  'reversed',
  'add',
  'update',
  'unchanged',
  'alreadyPaid',
  'disputed',
  'noWallet',
  'skipped',
  'leftOut',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const APPLIED_OUTCOMES: readonly Outcome[] = ['pay', 'add', 'update', 'unchanged'];
export const SKIPPED_OUTCOMES: readonly Outcome[] = ['alreadyPaid', 'disputed', 'noWallet', 'skipped'];

type Blank = null | undefined;

/** What becomes of one row of a file. Payroll rows have an amount, and roster rows a person's details. */
export interface ReviewedRow {
  importId: string;
  rowNumber: number;
  outcome: Outcome;
  employeeId?: string | Blank;
  employeeKey?: string | Blank;
  name?: string | Blank;
  message?: string | Blank;
  amountMinor?: bigint | Blank;
  userId?: string | Blank;
  dob?: string | Blank;
  email?: string | Blank;
  phone?: string | Blank;
  country?: string | Blank;
  state?: string | Blank;
  entryRevision?: bigint | Blank;
}

export const importRows = defineTable<ReviewedRow>('import_rows', {
  importId: 'uuid',
  rowNumber: 'integer',
  outcome: 'text',
  employeeId: 'text',
  employeeKey: 'text',
  name: 'text',
  message: 'text',
  amountMinor: 'bigint',
  userId: 'uuid',
  dob: 'date',
  email: 'text',
  phone: 'text',
  country: 'text',
  state: 'text',
  entryRevision: 'bigint',
});

export const changeOutcomes = tableWriter<
  Pick<ReviewedRow, 'importId' | 'rowNumber' | 'outcome' | 'message'>
>(
  'import_rows',
  `update import_rows set outcome = given.outcome, message = given.message
   from unnest($1::uuid[], $2::integer[], $3::text[], $4::text[]) as given (import_id, row_number, outcome, message)
   where (import_rows.import_id, import_rows.row_number) = (given.import_id, given.row_number)`,
  (rows) =>
    (['importId', 'rowNumber', 'outcome', 'message'] as const).map((field) => rows.map((row) => row[field])),
);

export interface EmployerAction {
  employerId: string;
  administratorEmail: string;
  description: string;
  importId: string | null;
  createdAt: Date;
}

export const employerActions = defineTable<EmployerAction>('employer_actions', {
  employerId: 'uuid',
  administratorEmail: 'text',
  description: 'text',
  importId: 'uuid',
  createdAt: 'timestamptz',
});

export function actionBy(
  actor: Actor,
  description: string,
  createdAt: Date,
  importId: string | null = null,
): EmployerAction {
  return { employerId: actor.employerId, administratorEmail: actor.email, description, importId, createdAt };
}
