import type { Message } from '@wallet/core/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyNote } from '../../components/Card';
import { LinkInHeader } from '../../components/HeaderLink';
import { MessageRow } from '../../components/MessageRow';
import { MorePages } from '../../components/MorePages';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useInbox } from '../../hooks/useInbox';
import { usePages } from '../../hooks/usePages';
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { useLanguage } from '../../state/language';
import { dayText } from '../../text/dates';

/** Each card's title with its messages: those that need the user, then the rest by day. */
function groupsOf(t: TFunction, needingAction: Message[], all: Message[]): [string, Message[]][] {
  const groups = new Map(needingAction.length > 0 ? [[t('inbox.needsYou'), needingAction]] : []);
  for (const message of all) {
    if (needingAction.some(({ id }) => id === message.id)) continue;
    const day = dayText(t, message.createdAt);
    groups.set(day, [...(groups.get(day) ?? []), message]);
  }
  return [...groups];
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { unread, needingAction, newest } = useInbox();
  const pages = usePages('GET /messages', { language: useLanguage() });
  const markRead = useWrite('POST /messages/read');
  const items = pages.items ?? newest;
  const drawn = useScreenfulFirst(items);

  return (
    <Screen refreshable>
      {/* Through the newest on screen, so that one which arrives meanwhile stays unread. */}
      <LinkInHeader
        label={t('inbox.markRead')}
        disabled={unread === 0 || !items?.length || !online || markRead.busy}
        onPress={() => markRead.run({ body: { ids: [], throughId: items?.[0]?.id } })}
      />
      <ErrorNotice error={markRead.error} />
      {groupsOf(t, needingAction, drawn).map(([title, messages]) => (
        <Card key={title} list title={title}>
          {messages.map((message) => (
            <MessageRow key={message.id} message={message} />
          ))}
        </Card>
      ))}
      {items?.length === 0 && (
        <Card>
          <EmptyNote icon="bell" title={t('inbox.none')} hint={t('inbox.noneHint')} />
        </Card>
      )}
      {items ? <MorePages pages={pages} /> : <Unloaded error={pages.error} onRetry={pages.refetch} />}
    </Screen>
  );
}
