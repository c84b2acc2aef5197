import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Drivers hang row values and whole requests on their errors, so only these fields are ever logged. */
function safeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: error.message,
    code: Reflect.get(error, 'code'),
    stack: error.stack,
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: safeError } }, destination);
}
