import { userInfo } from 'node:os';
import { text } from '@wallet/core/contract';
import { DatabaseUnavailable } from '@wallet/server/database';
import type { Desk } from '@wallet/server/operator';
import type { z } from 'zod';
import { withDatabase } from './database';

export interface ChangeOptions {
  by?: string;
  reason?: string;
}

export function typed<Value>(name: string, schema: z.ZodType<Value>, given: unknown): Value {
  const { data, error } = schema.safeParse(given);
  if (error) throw new Error(`${name}: ${error.issues[0]?.message}`);
  return data;
}

/** Users' text must not steer the terminal. */
function print(line: string): void {
  console.log(line.replace(/\p{Cc}/gu, '?'));
}

export function printRecords(records: Record<string, string>[], ifNone = ''): void {
  if (records.length === 0) print(ifNone);
  records.forEach((record, index) => {
    if (index > 0) print('');
    const width = Math.max(...Object.keys(record).map((label) => label.length));
    for (const [label, value] of Object.entries(record)) if (value) print(`${label.padEnd(width)}  ${value}`);
  });
}

export async function makeChange(
  { by, reason }: ChangeOptions,
  change: (desk: Desk) => Promise<string>,
): Promise<void> {
  const signed = {
    operator: typed('--by', text(120), by ?? userInfo().username),
    reason: reason === undefined ? null : typed('--reason', text(1000), reason),
  };
  const done = await withDatabase((db, clock) =>
    change({ db, clock, ...signed }).catch((error: unknown) => {
      if (!(error instanceof DatabaseUnavailable)) throw error;
      throw new Error(`${error.message}. The change may have been made: look in \`payroll-wallet log\`.`);
    }),
  );
  print(`${done}.`);
}
