import type { Payee } from '@wallet/core/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useRead } from '../../hooks/useRead';
import { payeeOwner } from '../../text/standing';
import { dotted } from '../../text/wording';
import { BILL_ICONS } from '../../theme/icons';
import { groupedNumber } from './billRules';

/** Draws a screen about a saved payee, or says why it cannot. */
export function WithPayee({
  id,
  children,
}: {
  id: string;
  children: (payee: Payee) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const payees = useRead('GET /payees', {});
  const payee = payees.data?.items.find((each) => each.id === id);
  if (payee) return children(payee);
  return (
    <Screen>
      {payees.isSuccess && !payees.isFetching ? (
        <Notice title={t('bills.payeeGone')} />
      ) : (
        <Unloaded error={payees.error} onRetry={payees.refetch} />
      )}
    </Screen>
  );
}

export function PayeeCard({ payee, children }: PropsWithChildren<{ payee: Payee }>): ReactNode {
  const { t } = useTranslation();
  const { biller, category, country, accountNumber } = payee;
  return (
    <Card list>
      <Row
        first
        icon={BILL_ICONS[category]}
        tint={category}
        title={biller.name}
        flag={country}
        subtitle={dotted(payeeOwner(t, payee), groupedNumber(biller, accountNumber))}
      />
      {children}
    </Card>
  );
}
