import { useNavigation } from '@react-navigation/native';
import type { Plan } from '@wallet/core/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { type Remark, Row } from '../../components/Row';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { dateText } from '../../text/dates';
import { summarizePlan } from '../../text/plans';
import type { StatusTag } from '../../text/transactionSummary';

/** Running is the usual state, so it has no badge. */
export function planTag(t: TFunction, { status, waiting }: Plan): StatusTag | undefined {
  if (status !== 'active')
    return { label: t(`plans.status.${status}`), tone: status === 'paused' ? 'warning' : 'muted' };
  return waiting && { label: t('plans.status.waiting'), tone: 'warning' };
}

function timing(t: TFunction, plan: Plan): Remark | undefined {
  const { nextDate, lastRun, skipsNext } = plan;
  if (skipsNext) return { text: t('plans.row.skipsNext') };
  if (plan.kind === 'targetRate') return { text: t('plans.row.until', { date: dateText(t, plan.endsOn) }) };
  if (nextDate) return { text: dateText(t, nextDate) };
  return lastRun?.outcome === 'paid'
    ? { text: t('plans.row.ran', { date: dateText(t, lastRun.date) }) }
    : undefined;
}

/** A plan of any kind. It opens the plan's screen. */
export function PlanRow({ plan, first }: { plan: Plan; first?: boolean }): ReactNode {
  const wording = useReceiptContext();
  const { navigate } = useNavigation();
  const tag = planTag(wording.t, plan);
  return (
    <Row
      {...summarizePlan(plan, wording)}
      remark={tag ? undefined : timing(wording.t, plan)}
      spoken={tag?.label}
      first={first}
      onPress={() => navigate('Plan', { id: plan.id })}
    >
      {tag && <Badge {...tag} />}
    </Row>
  );
}
