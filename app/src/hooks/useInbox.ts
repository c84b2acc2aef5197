import type { Message, RouteReply } from '@wallet/core/contract';
import { useLanguage } from '../state/language';
import { useRead } from './useRead';

interface Inbox extends Pick<RouteReply<'GET /messages'>, 'unread' | 'needingAction'> {
  /** Those that need action, then the newest of the rest. */
  known: Message[];
  /** As the first page of the list has them. */
  newest: Message[] | undefined;
}

/** The top of the inbox, read once for the bell, Home, receipts and the Inbox itself. */
export function useInbox(): Inbox {
  const { data } = useRead('GET /messages', { query: { language: useLanguage(), limit: 30 } });
  const { items = [], unread = 0, needingAction = [] } = data ?? {};
  const rest = items.filter(({ id }) => !needingAction.some((each) => each.id === id));
  return { unread, needingAction, known: [...needingAction, ...rest], newest: data?.items };
}
