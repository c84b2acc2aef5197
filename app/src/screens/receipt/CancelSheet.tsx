import type { ReactNode } from 'react';
import { QuestionSheet } from '../../components/QuestionSheet';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { useWrite } from '../../hooks/useWrite';
import { takeTransaction } from '../../state/queryCache';
import { useWallet } from '../../state/SessionProvider';
import { isCancelling, type Payout } from '../../text/payouts';
import { blanksOf } from '../../text/receipt/context';
import { receiptHeading } from '../../text/receipt/heading';

/** Asks before cancelling. The payment can end while it is open, so it follows the payment's state. */
export function CancelSheet({ payout, onClose }: { payout: Payout; onClose: () => void }): ReactNode {
  const context = useReceiptContext();
  const { t, config } = context;
  const { queries } = useWallet();
  const cancel = useWrite('POST /bills/{id}/cancel', (reply) => {
    takeTransaction(queries, reply);
    onClose();
  });
  const blanks = { ...blanksOf(payout, context), contact: config.operator.contact };

  if (payout.status === 'pending') {
    return (
      <QuestionSheet
        open={cancel.busy || !isCancelling(payout)}
        title={t('receipt.cancel.title')}
        detail={t('receipt.cancel.detail', blanks)}
        confirm={{
          label: t('receipt.cancel.confirm'),
          onPress: () => cancel.run({ params: { id: payout.id } }),
        }}
        closeLabel={t('receipt.cancel.keep')}
        write={cancel}
        onClose={onClose}
      />
    );
  }
  const arrived = payout.status === 'completed';
  const { headline, detail } = receiptHeading(payout, context);
  return (
    <QuestionSheet
      open={payout.failureReason !== 'CANCELLED'}
      title={t(arrived ? 'receipt.cancel.tooLate' : 'receipt.cancel.alreadyEnded')}
      detail={arrived ? t('receipt.cancel.arrived', blanks) : `${detail} ${headline}.`}
      closeLabel={t('common.ok')}
      onClose={onClose}
    />
  );
}
