import type { KeyedRouteName, RouteInput, RouteReply } from '@wallet/core/contract';
import { useRef } from 'react';
import { v4 as newKey } from 'uuid';
import { isFinalRefusal } from '../api/errors';
import type { MoneyRoute } from '../api/paymentTracker';
import { changedByWrite } from '../state/changes';
import { refetch } from '../state/queryCache';
import { useWallet } from '../state/SessionProvider';
import { type Submission, useSubmit } from './useSubmit';

/**
 * A keyed write that moves no money. Running it again with the same input after an unknown outcome reuses the key.
 * It stays busy until what it changed has been fetched again.
 */
export function useWrite<Name extends Exclude<KeyedRouteName, MoneyRoute>>(
  name: Name,
  onDone?: (reply: RouteReply<Name>) => unknown,
): Submission<RouteInput<Name>> {
  const { api, queries } = useWallet();
  const unanswered = useRef<{ request: string; key: string }>(undefined);

  return useSubmit(async (input) => {
    const request = JSON.stringify(input);
    if (unanswered.current?.request !== request) unanswered.current = { request, key: newKey() };
    const reply = await api.write(name, input, unanswered.current.key).catch((error: unknown) => {
      if (isFinalRefusal(error)) {
        unanswered.current = undefined;
        void refetch(queries, changedByWrite(name));
      }
      throw error;
    });
    unanswered.current = undefined;
    await Promise.all([onDone?.(reply), refetch(queries, changedByWrite(name))]);
  });
}
