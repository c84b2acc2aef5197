import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Parsers and databases quote the value that they could not take. */
const VALUE_IN_MESSAGE = /["'`].*["'`]|\d{4}-\d\d-\d\d|\d{6,}|\S+@\S+|[\w-]{40,}/gs;

/** Drivers hang row values and whole requests on their errors, so only these fields are ever logged. */
function safeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: error.message.replace(VALUE_IN_MESSAGE, '…'),
    code: Reflect.get(error, 'code'),
    constraint: Reflect.get(error, 'constraint'),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      serializers: { err: safeError },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    destination,
  );
}
