import type { KeyedRouteName, RouteInput, RouteReply } from '@wallet/core/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { v4 as newKey } from 'uuid';
import { ApiError, isFinalRefusal } from '../api/errors';
import type { MoneyRoute } from '../api/paymentTracker';
import { watchForReply } from '../api/storedReply';
import { changedByWrite } from '../state/changes';
import { refetch } from '../state/queryCache';
import { useWallet } from '../state/SessionProvider';
import { type Submission, useSubmit } from './useSubmit';

/**
 * A keyed write that moves no money. It stays busy until what it changed has been fetched again. After an unknown
 * outcome, running it with the same input reuses the key, and it ends by itself once the server has a reply for that key.
 */
export function useWrite<Name extends Exclude<KeyedRouteName, MoneyRoute>>(
  name: Name,
  onDone?: (reply: RouteReply<Name>) => unknown,
): Submission<RouteInput<Name>> {
  const { api, queries } = useWallet();
  const unanswered = useRef<{ request: string; key: string }>(undefined);
  const [lost, setLost] = useState<{ input: RouteInput<Name>; key: string }>();

  const submission = useSubmit(async (input: RouteInput<Name>) => {
    const request = JSON.stringify(input);
    if (unanswered.current?.request !== request) unanswered.current = { request, key: newKey() };
    const { key } = unanswered.current;
    setLost(undefined);
    const reply = await api.write(name, input, key).catch((error: unknown) => {
      if (isFinalRefusal(error)) unanswered.current = undefined;
      if (!(error instanceof ApiError) || error.status >= 500) setLost({ input, key });
      void refetch(queries, changedByWrite(name));
      throw error;
    });
    unanswered.current = undefined;
    await Promise.all([onDone?.(reply), refetch(queries, changedByWrite(name))]);
  });

  // Under a key that has its reply, sending again only fetches that reply.
  const collect = useEffectEvent(submission.run);
  useEffect(() => lost && watchForReply(api, lost.key, () => collect(lost.input)), [api, lost]);

  return submission;
}
