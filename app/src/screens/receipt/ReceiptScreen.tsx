import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { LinkInHeader } from '../../components/HeaderLink';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { sharePdf } from '../../device/sharePdf';
import { useTransaction } from '../../hooks/resources';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { useSubmit } from '../../hooks/useSubmit';
import { useOnline } from '../../state/connectivity';
import { useLanguage } from '../../state/language';
import { isCancelling, isPayout } from '../../text/payouts';
import { describeReceipt } from '../../text/receipt';
import { receiptHtml } from '../../text/receiptHtml';
import { dotted } from '../../text/wording';
import type { ScreenProps } from '../routes';
import { CancelSheet } from './CancelSheet';
import { ReceiptBody } from './ReceiptBody';
import { useMarkSeen } from './useMarkSeen';
import { useNextSteps } from './useNextSteps';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactNode {
  const context = useReceiptContext();
  const { t, config } = context;
  const language = useLanguage();
  const online = useOnline();
  const { data: transaction, error, refetch } = useTransaction(route.params.id);
  const receipt = transaction && describeReceipt(transaction, context);
  const payout = transaction && isPayout(transaction) ? transaction : undefined;
  const [askingToCancel, setAskingToCancel] = useState(false);
  const [firstStep, secondStep] = useNextSteps(transaction, navigation);
  useMarkSeen(transaction);

  const share = useSubmit(async () => {
    const title = dotted(config.operator.name, `${t('titles.Receipt')} ${transaction?.reference}`);
    if (receipt) await sharePdf(receiptHtml(receipt, title, language), title);
  });

  return (
    <Screen
      refreshable={payout !== undefined || transaction?.status !== 'completed'}
      footer={
        <>
          {firstStep && <Button {...firstStep} />}
          <Button
            variant="secondary"
            {...(secondStep ?? { label: t('common.done'), onPress: navigation.goBack })}
          />
          {/* Last, so that a stray second tap lands on the sheet's Keep button. */}
          {payout?.status === 'pending' && !isCancelling(payout) && (
            <Button
              variant="danger"
              label={t('receipt.cancel.action')}
              disabled={!online}
              onPress={() => setAskingToCancel(true)}
            />
          )}
        </>
      }
    >
      <LinkInHeader label={t('receipt.share')} disabled={!receipt || share.busy} onPress={share.run} />
      {share.error !== undefined && <Notice tone="negative" title={t('receipt.shareFailed')} />}
      {receipt && online && <ErrorNotice error={error} onRetry={refetch} />}
      {receipt ? <ReceiptBody receipt={receipt} /> : <Unloaded error={error} onRetry={refetch} />}
      {payout && askingToCancel && <CancelSheet payout={payout} onClose={() => setAskingToCancel(false)} />}
    </Screen>
  );
}
