import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useRead } from '../../hooks/useRead';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { blanksOf } from '../../text/receipt/context';
import { receiptHeading } from '../../text/receipt/heading';

/** More would push the balances off a small screen. The rest move up as these are seen. */
const SHOWN_AT_ONCE = 2;

function FailureAlert({ payment }: { payment: Transaction }): ReactNode {
  const context = useReceiptContext();
  const { t } = context;
  const { navigate } = useNavigation();
  const online = useOnline();
  const dismiss = useWrite('DELETE /alerts/{id}');
  const { id, status } = payment;
  return (
    <>
      <Notice
        tone="negative"
        title={t(`home.alerts.${status === 'reversed' ? 'reversed' : 'failed'}`, blanksOf(payment, context))}
        detail={`${receiptHeading(payment, context).headline}.`}
        actions={[
          { label: t('payment.viewReceipt'), onPress: () => navigate('Receipt', { id }) },
          {
            label: t('home.alerts.dismiss'),
            disabled: !online || dismiss.busy,
            onPress: () => dismiss.run({ params: { id } }),
          },
        ]}
      />
      <ErrorNotice error={dismiss.error} />
    </>
  );
}

/** Payments that failed or were sent back, until the user has seen each. */
export function FailureAlerts(): ReactNode {
  const { t } = useTranslation();
  const unseen = useRead('GET /alerts', {}).data?.items ?? [];
  return (
    <>
      {unseen.slice(0, SHOWN_AT_ONCE).map((payment) => (
        <FailureAlert key={payment.id} payment={payment} />
      ))}
      {unseen.length > SHOWN_AT_ONCE && (
        <AppText variant="meta" tone="muted" align="center">
          {t('home.alerts.more', { number: unseen.length - SHOWN_AT_ONCE })}
        </AppText>
      )}
    </>
  );
}
