import { StackActions, useNavigation } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ComingPaymentRow } from '../../components/ComingPaymentRow';
import { useComingPayments } from '../../hooks/useComingPayments';

/** People pay their bills in one sitting, so the one just paid leads on to the next. */
export function NextBill({ paid }: { paid: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const next = useComingPayments().find(({ payeeId, plan }) => !plan && payeeId !== paid.counterpartyId);
  if (!next) return null;
  return (
    <Card list title={t('receipt.next.bill')}>
      <ComingPaymentRow
        coming={next}
        onPress={() => navigation.dispatch(StackActions.replace('PayBill', { payeeId: next.payeeId }))}
      />
    </Card>
  );
}
