import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import type { MoneyRoute, TrackedPayment } from '../api/paymentTracker';
import { useWording } from '../hooks/resources';
import { useTrackedPayment } from '../hooks/useMoneyAction';
import { useOnline } from '../state/connectivity';
import { useWallet } from '../state/SessionProvider';
import { errorText } from '../text/errorText';
import { Notice } from './Notice';

const KINDS = {
  'POST /fx/confirm': 'conversion',
  'POST /bills/pay': 'bill',
  'POST /transfers': 'transfer',
  'POST /xborder/send': 'transfer',
  'POST /requests/{id}/pay': 'transfer',
  'POST /sub-accounts/{id}/move': 'move',
} as const satisfies Record<MoneyRoute, string>;

function NoticeOf({ tracked }: { tracked: TrackedPayment }): ReactNode {
  const wording = useWording();
  const { t, money } = wording;
  const { payments } = useWallet();
  const navigation = useNavigation();
  const online = useOnline();
  const [discarding, setDiscarding] = useState(false);
  const { route, amountMinor, currency } = tracked.payment;
  const what = t(`payment.kinds.${KINDS[route]}`, { amount: money(amountMinor, currency) });
  const dismiss = { label: t('common.ok'), onPress: () => payments.acknowledge() };

  if (tracked.phase === 'refused') {
    return (
      <Notice
        tone="negative"
        title={t('payment.refused', { what })}
        detail={errorText(tracked.error, wording)}
        actions={[dismiss]}
      />
    );
  }
  if (tracked.phase === 'paid') {
    const id = 'timeline' in tracked.reply ? tracked.reply.id : tracked.reply.transactionId;
    const openReceipt = (): void => {
      payments.acknowledge();
      if (id) navigation.navigate('Receipt', { id });
    };
    // A bill or a transfer to Mexico can still fail later, so only its receipt says how it ended.
    const title = t(tracked.reply.status === 'pending' ? 'payment.accepted' : 'payment.paid', { what });
    return (
      <Notice
        tone="positive"
        icon="check-circle"
        title={title}
        actions={[{ label: t('payment.viewReceipt'), onPress: openReceipt }, dismiss]}
      />
    );
  }

  const tryAgain = {
    label: t('common.tryAgain'),
    onPress: () => void payments.tryAgain(),
    disabled: !online || tracked.phase === 'sending' || tracked.phase === 'deciding',
  };
  if (tracked.phase !== 'unrecorded') {
    return (
      <Notice
        busy
        title={t('payment.checking', { what })}
        detail={t('payment.checkingDetail')}
        actions={[tryAgain]}
      />
    );
  }
  if (!discarding) {
    return (
      <Notice
        icon="clock"
        title={t('payment.checking', { what })}
        detail={t('payment.unrecordedDetail')}
        actions={[tryAgain, { label: t('payment.discard'), onPress: () => setDiscarding(true) }]}
      />
    );
  }
  return (
    <Notice
      title={t('payment.discardTitle', { what })}
      detail={t('payment.discardDetail')}
      actions={[
        { label: t('payment.keepChecking'), onPress: () => setDiscarding(false) },
        { label: t('payment.discardConfirm'), onPress: () => void payments.discard(), disabled: !online },
      ]}
    />
  );
}

/** Says what is known of a payment whose outcome the user has not seen, and what they can do about it. */
export function PaymentNotice(): ReactNode {
  const tracked = useTrackedPayment();
  const focused = useIsFocused();
  return tracked && focused ? <NoticeOf key={tracked.payment.key} tracked={tracked} /> : null;
}
