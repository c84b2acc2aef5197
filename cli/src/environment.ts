import { z } from 'zod';

export function wholeNumber(least: number, most: number): z.ZodType<number, string> {
  return z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most,
      `must be a whole number from ${least} to ${most}`,
    )
    .transform(Number);
}

export const port = wholeNumber(0, 65_535);

export const postgresUrl = z.url({
  protocol: /^postgres(ql)?$/,
  error: unlessMissing('must be a postgres:// address'),
});

export const dataDir = z.string().default('.data');

export function unlessMissing(problem: string): (issue: { input?: unknown }) => string {
  return ({ input }) => (input === undefined ? 'is missing' : problem);
}

/** Reads settings, where an empty one counts as unset. Names every problem at once, and never quotes a value. */
export function readEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv = process.env,
): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given, { error: unlessMissing('is not valid') });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(['Fix these settings:', ...new Set(problems)].join('\n'));
}
