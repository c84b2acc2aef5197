import { useIsFocused } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { onForeground } from '../../device/foreground';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';

/** Takes a failure's alert off Home once its receipt has shown it, which a covered or pocketed screen has not. */
export function useMarkSeen(transaction: Transaction | undefined): void {
  const alerts = useRead('GET /alerts', {}).data?.items;
  const focused = useIsFocused();
  const online = useOnline();
  const dismiss = useWrite('DELETE /alerts/{id}');
  const unseenId = transaction?.refund && alerts?.find(({ id }) => id === transaction.id)?.id;
  const mark = useEffectEvent((id: string) => dismiss.run({ params: { id } }));

  useEffect(() => {
    if (!unseenId || !focused || !online) return undefined;
    if (AppState.currentState !== 'background') mark(unseenId);
    return onForeground(() => mark(unseenId));
  }, [unseenId, focused, online]);
}
