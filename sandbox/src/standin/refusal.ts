/** Thrown to answer with `{code, message}` and any further fields. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields: object = {},
  ) {
    super(message);
  }
}

export function found<Thing>(thing: Thing | undefined, name: string): Thing {
  if (thing === undefined) throw new Refusal(404, 'NOT_FOUND', `There is no such ${name}`);
  return thing;
}

export function conflict(message: string): Refusal {
  return new Refusal(409, 'CONFLICT', message);
}

export function unavailable(): Refusal {
  return new Refusal(503, 'DOWN', 'Taken down from the sandbox console');
}
