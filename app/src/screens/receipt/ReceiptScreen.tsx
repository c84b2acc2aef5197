import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { LinkInHeader } from '../../components/HeaderLink';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useTransaction } from '../../hooks/resources';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { useOnline } from '../../state/connectivity';
import { useLanguage } from '../../state/language';
import { isCancelling, isPayout } from '../../text/payouts';
import { describeReceipt } from '../../text/receipt';
import type { ScreenProps } from '../routes';
import { CancelSheet } from './CancelSheet';
import { FollowUp } from './FollowUp';
import { NextBill } from './NextBill';
import { ProofSheet } from './ProofSheet';
import { ReceiptBody, ReceiptHelp, ReceiptTop } from './ReceiptBody';
import { useNextSteps } from './useNextSteps';
import { useReadMessages } from './useReadMessages';
import { useShareReceipt } from './useShareReceipt';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactNode {
  const { id, justPaid } = route.params;
  const context = useReceiptContext();
  const { t } = context;
  const language = useLanguage();
  const online = useOnline();
  const { data: transaction, error, refetch } = useTransaction(id);
  const receipt = transaction && describeReceipt(transaction, context);
  const payout = transaction && isPayout(transaction) ? transaction : undefined;
  const provable = payout?.type === 'bill' && payout.status === 'completed';
  const [sheet, setSheet] = useState<'cancel' | 'proof'>();
  const closeSheet = (): void => setSheet(undefined);
  const {
    actions: [firstStep, secondStep],
    settled,
  } = useNextSteps(transaction);
  const share = useShareReceipt(transaction);
  useReadMessages(transaction);

  return (
    <Screen
      refreshable={payout !== undefined || transaction?.status !== 'completed'}
      footer={
        <>
          {firstStep && <Button {...firstStep} />}
          {(justPaid || !provable) && (
            <Button
              variant="secondary"
              {...(secondStep ?? { label: t('common.done'), onPress: navigation.goBack })}
            />
          )}
          {provable && <Button label={t('receipt.proof.action')} onPress={() => setSheet('proof')} />}
          {/* Last, so that a stray second tap lands on the sheet's Keep button. */}
          {payout?.status === 'pending' && !isCancelling(payout) && (
            <Button
              variant="danger"
              label={t('receipt.cancel.action')}
              disabled={!online}
              onPress={() => setSheet('cancel')}
            />
          )}
        </>
      }
    >
      <LinkInHeader
        label={t('receipt.share')}
        disabled={!receipt || share.busy}
        onPress={() => share.run(language)}
      />
      {share.error !== undefined && <Notice tone="negative" title={t('receipt.shareFailed')} />}
      {transaction && receipt ? (
        <>
          {online && <ErrorNotice error={error} onRetry={refetch} />}
          <ReceiptTop receipt={receipt} />
          {settled && <Notice tone="positive" icon="check-circle" title={settled} />}
          {justPaid && !transaction.refund && <NextBill paid={transaction} />}
          <ReceiptBody receipt={receipt} completed={transaction.status === 'completed'} />
          <FollowUp transaction={transaction} />
          <ReceiptHelp {...receipt.help} />
        </>
      ) : (
        <Unloaded error={error} onRetry={refetch} />
      )}
      {payout && sheet === 'cancel' && <CancelSheet payout={payout} onClose={closeSheet} />}
      {payout && sheet === 'proof' && <ProofSheet payment={payout} onClose={closeSheet} />}
    </Screen>
  );
}
