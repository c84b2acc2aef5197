import { randomUUID } from 'node:crypto';
import { type IncomingHttpHeaders, request as openRequest } from 'node:http';
import type { ErrorBody } from '@wallet/core/contract';
import { type RouteParts, routeTarget } from '@wallet/core/routeTarget';
import { Webhook } from 'standardwebhooks';
import { Agent } from 'undici';

export interface Input extends RouteParts {
  /** Text or bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
  /** The Idempotency-Key. */
  key?: string | undefined;
  headers?: Record<string, string>;
}

export interface Call extends Input {
  /** Such as `GET /transactions/{id}`. */
  route: string;
  token?: string | undefined;
}

export interface Answer<Body = unknown> {
  status: number;
  text: string;
  /** The text read as JSON, if it is that. */
  body: Body & Partial<ErrorBody>;
  /** `OK`, or the refusal's code. */
  outcome: string;
  /** Not enumerable, so that two answers that say the same are equal. */
  headers?: IncomingHttpHeaders;
}

const agent = new Agent();

function onTheWire(call: Call): {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Buffer;
} {
  const { method, url: path } = routeTarget(call.route, call);
  const raw = typeof call.body === 'string' || Buffer.isBuffer(call.body) ? call.body : undefined;
  const headers = {
    ...(call.body !== undefined && {
      'content-type': raw === undefined ? 'application/json' : 'application/octet-stream',
    }),
    ...(call.token !== undefined && { authorization: `Bearer ${call.token}` }),
    ...(call.key !== undefined && { 'idempotency-key': call.key }),
    ...call.headers,
  };
  return { method, path, headers, body: raw ?? JSON.stringify(call.body) };
}

/** The one HTTP client. It gives the answer as it came, refusals too. */
export async function send<Body = unknown>(origin: string, call: Call): Promise<Answer<Body>> {
  const { statusCode: status, headers, body: stream } = await agent.request({ origin, ...onTheWire(call) });
  const text = await stream.text();
  const isJson = text !== '' && String(headers['content-type']).includes('json');
  const body = (isJson ? JSON.parse(text) : {}) as Answer<Body>['body'];
  const outcome = status === 200 ? 'OK' : (body.code ?? String(status));
  return Object.defineProperty({ status, text, body, outcome }, 'headers', { value: headers });
}

/** Sends the whole request and closes the connection, so the server may or may not act on it. */
export function sendAndHangUp(origin: string, call: Call): Promise<void> {
  const { body, ...options } = onTheWire(call);
  const request = openRequest(origin, { ...options, agent: false }).on('error', () => undefined);
  request.end(body, () => request.destroy());
  return new Promise((resolve) => request.on('close', resolve));
}

/** The outcome with the refusal's reason, such as `LIMIT dailyCap`. */
export function outcomeOf({ outcome, body }: Answer): string {
  return outcome !== 'OK' && body.details?.reason ? `${outcome} ${body.details.reason}` : outcome;
}

/** The body of an answer that must be a success. */
export function bodyOf<Body>({ status, text, body }: Answer, what = 'The call'): Body {
  if (status !== 200) throw new Error(`${what} gave ${status}: ${text}`);
  return body as Body;
}

/** A provider's call to the server. */
export function signedCall(path: string, secret: string, message: unknown, signedAt = new Date()): Call {
  const [id, body] = [randomUUID(), typeof message === 'string' ? message : JSON.stringify(message)];
  const headers = {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, signedAt, body),
  };
  return { route: `POST ${path}`, body, headers };
}
