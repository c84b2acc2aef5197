import { defineTable } from '../../db/table';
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

/** How a file was read. */
export interface Reading {
  layout: Layout;
  choices: ReadingChoices;
  warnings: string[];
  dateOrder?: DateOrder | undefined;
  /** How many runs its pay date had at the review. */
  earlierRunCount?: number;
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
}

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
});

export const markCommitted = imports.update('id', ['rowCount', 'totalMinor', 'committedAt', 'committedBy']);

export const OUTCOMES = [
  'problem',
  'pay',
  'add',
  'update',
  'unchanged',
  'alreadyPaid',
  'noWallet',
  'skipped',
  'leftOut',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const APPLIED_OUTCOMES: readonly Outcome[] = ['pay', 'add', 'update', 'unchanged'];
export const SKIPPED_OUTCOMES: readonly Outcome[] = ['alreadyPaid', 'noWallet', 'skipped'];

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
});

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
