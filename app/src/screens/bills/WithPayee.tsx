import type { Payee } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useRead } from '../../hooks/useRead';
import { useLanguage } from '../../state/language';
import { countryName } from '../../text/places';
import { dotted } from '../../text/wording';
import { BILL_ICONS } from '../../theme/icons';
import { payeeDetail } from './billRules';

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

export function PayeeCard({ payee }: { payee: Payee }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card list>
      <Row
        first
        icon={BILL_ICONS[payee.category]}
        title={payee.biller.name}
        subtitle={dotted(countryName(payee.country, language), payeeDetail(t, payee))}
      />
    </Card>
  );
}
