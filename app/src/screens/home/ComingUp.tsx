import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { ComingPaymentRow } from '../../components/ComingPaymentRow';
import { useUser } from '../../hooks/resources';
import { useComingPayments } from '../../hooks/useComingPayments';

const SHOWN = 3;

/** The next few bills, or nothing when there is none. */
export function ComingUp(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const soonest = useComingPayments().slice(0, SHOWN);
  const { walletStatus } = useUser();
  if (soonest.length === 0 || walletStatus === 'closed') return null;
  return (
    <Card
      list
      title={t('home.comingUp')}
      action={<TextLink label={t('titles.Plans')} onPress={() => navigate('Plans')} />}
    >
      {soonest.map((coming) => {
        const { payeeId, plan, date } = coming;
        return (
          <ComingPaymentRow
            key={`${plan?.planId ?? payeeId} ${date}`}
            coming={coming}
            onPress={() => (plan ? navigate('Plan', { id: plan.planId }) : navigate('PayBill', { payeeId }))}
          />
        );
      })}
    </Card>
  );
}
