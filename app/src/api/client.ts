import type { KeyedRouteName, RouteInput, RouteName, RouteReply } from '@wallet/core/contract';
import { type RouteParts, routeTarget } from '@wallet/core/routeTarget';
import { API_ADDRESS } from './address';
import { errorFromReply, hasCode, NoReplyError } from './errors';

const TIMEOUT_MS = 12_000;

export type UnkeyedRouteName = Exclude<RouteName, KeyedRouteName>;

export interface ApiClient {
  /** Reads, quotes, look-ups and sign-in. */
  call<Name extends UnkeyedRouteName>(
    name: Name,
    input: RouteInput<Name>,
    signal?: AbortSignal,
  ): Promise<RouteReply<Name>>;
  write<Name extends KeyedRouteName>(
    name: Name,
    input: RouteInput<Name>,
    key: string,
  ): Promise<RouteReply<Name>>;
}

interface ClientOptions {
  token?: string;
  onUnauthorized?: () => void;
  /** Called as a request leaves. What it returns is told whether the server answered. */
  watchRequest?: () => (answered: boolean) => void;
}

type Input = RouteParts & { body?: unknown };

export function createApiClient({ token, onUnauthorized, watchRequest }: ClientOptions = {}): ApiClient {
  async function exchange(
    name: RouteName,
    input: Input,
    key?: string,
    signal?: AbortSignal,
  ): Promise<{ status: number; body: unknown }> {
    const { method, url } = routeTarget(name, input);
    const report = watchRequest?.();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    try {
      const response = await fetch(API_ADDRESS + url, {
        method,
        signal: controller.signal,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(key && { 'Idempotency-Key': key }),
          ...(input.body !== undefined && { 'Content-Type': 'application/json' }),
        },
        body: JSON.stringify(input.body),
      });
      const body: unknown = await response.json();
      report?.(true);
      return { status: response.status, body };
    } catch (cause) {
      if (!signal?.aborted) report?.(false);
      throw new NoReplyError(`No reply to ${name}`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function send<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    key?: string,
    signal?: AbortSignal,
  ): Promise<RouteReply<Name>> {
    const { status, body } = await exchange(name, input as Input, key, signal);
    if (status === 200) return body as RouteReply<Name>;
    const error = errorFromReply(status, body);
    if (hasCode(error, 'UNAUTHORIZED')) onUnauthorized?.();
    throw error;
  }

  return { call: (name, input, signal) => send(name, input, undefined, signal), write: send };
}
