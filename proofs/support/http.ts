import { request as openRequest } from 'node:http';
import type { ErrorBody } from '@wallet/core/contract';
import { type RouteParts, routeTarget } from '@wallet/core/routeTarget';
import { Webhook } from 'standardwebhooks';
import { Agent } from 'undici';

export interface Input extends RouteParts {
  /** Text or bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
}

export interface Call extends Input {
  /** Such as `GET /transactions/{id}`. */
  route: string;
  token?: string | undefined;
  key?: string | undefined;
  headers?: Record<string, string>;
}

export interface Answer {
  status: number;
  text: string;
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

export async function send(origin: string, call: Call): Promise<Answer> {
  const { statusCode, body } = await agent.request({ origin, ...onTheWire(call) });
  return { status: statusCode, text: await body.text() };
}

/** Sends the whole request and closes the connection, so the server may or may not act on it. */
export function sendAndHangUp(origin: string, call: Call): Promise<void> {
  const { body, ...options } = onTheWire(call);
  const request = openRequest(origin, { ...options, agent: false }).on('error', () => undefined);
  request.end(body, () => request.destroy());
  return new Promise((resolve) => request.on('close', resolve));
}

/** `OK`, or the refusal's code with its reason, such as `LIMIT dailyCap`. */
export function outcomeOf({ status, text }: Answer): string {
  if (status === 200) return 'OK';
  const { code, details } = JSON.parse(text) as ErrorBody;
  return details?.reason ? `${code} ${details.reason}` : code;
}

/** The body of an answer that must be a success. */
export function bodyOf<Body>(answer: Answer): Body {
  if (answer.status !== 200) throw new Error(`Expected success, and got ${answer.status}: ${answer.text}`);
  return JSON.parse(answer.text) as Body;
}

/** A provider's call to the server. */
export function signedCall(path: string, secret: string, message: unknown): Call {
  const [body, now] = [typeof message === 'string' ? message : JSON.stringify(message), new Date()];
  const headers = {
    'webhook-id': 'proof',
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign('proof', now, body),
  };
  return { route: `POST ${path}`, body, headers };
}
