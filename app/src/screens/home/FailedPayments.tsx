import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageRow } from '../../components/MessageRow';
import { ErrorNotice } from '../../components/Notice';
import { useInbox } from '../../hooks/useInbox';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';

/** More would push the balances off a small screen. The rest move up as these are read. */
const SHOWN_AT_ONCE = 2;

/** The unread messages about failed payments, which are too urgent to wait behind the bell. */
export function FailedPayments(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const markRead = useWrite('POST /messages/read');
  const shown = useInbox()
    .known.filter(({ kind, read }) => kind === 'paymentFailed' && !read)
    .slice(0, SHOWN_AT_ONCE);
  if (shown.length === 0) return null;
  const dismiss = (
    <TextLink
      label={t('inbox.markRead')}
      disabled={!online || markRead.busy}
      onPress={() => markRead.run({ body: { ids: shown.map(({ id }) => id) } })}
    />
  );
  return (
    <>
      <Card list title={t('inbox.needsYou')} action={dismiss}>
        {shown.map((message) => (
          <MessageRow key={message.id} message={message} />
        ))}
      </Card>
      <ErrorNotice error={markRead.error} />
    </>
  );
}
