import { useIsFocused } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { onForeground } from '../../device/foreground';
import { useInbox } from '../../hooks/useInbox';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';

/** The messages about a transaction are read once its receipt has shown it, which a covered or pocketed screen has not. */
export function useReadMessages(transaction: Transaction | undefined): void {
  const focused = useIsFocused();
  const online = useOnline();
  const markRead = useWrite('POST /messages/read');
  const ids = useInbox()
    .known.filter(({ read, transactionId }) => !read && transactionId && transactionId === transaction?.id)
    // The message can come before the failure itself does.
    .filter(({ kind }) => kind !== 'paymentFailed' || transaction?.refund)
    .map(({ id }) => id);
  const unread = ids.join();
  const mark = useEffectEvent(() => markRead.run({ body: { ids } }));

  useEffect(() => {
    if (!unread || !focused || !online) return undefined;
    if (AppState.currentState !== 'background') mark();
    return onForeground(() => mark());
  }, [unread, focused, online]);
}
