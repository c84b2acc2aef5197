import { useNavigation } from '@react-navigation/native';
import type { Plan } from '@wallet/core/contract';
import { changeText, rateFromText } from '@wallet/core/rates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { type Remark, Row, type RowProps } from '../../components/Row';
import { useRate } from '../../hooks/useRate';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { dateText } from '../../text/dates';
import { summarizePlan } from '../../text/plans';
import type { StatusTag } from '../../text/transactionSummary';
import { dotted } from '../../text/wording';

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

type TargetPlan = Extract<Plan, { kind: 'targetRate' }>;

/** A waiting target also says how far the rate has to go. */
function TargetRow({ plan, ...row }: RowProps & { plan: TargetPlan }): ReactNode {
  const { t } = useTranslation();
  const { rate } = useRate(plan.currency, plan.toCurrency);
  const target = rateFromText(plan.targetRate);
  const present = rate ? rateFromText(rate.clientRate) : target;
  const toGo = present < target && t('plans.row.toGo', { percent: changeText(target, present) });
  return <Row {...row} subtitle={dotted(row.subtitle, toGo)} />;
}

/** A plan of any kind. It opens the plan's screen. */
export function PlanRow({ plan, first }: { plan: Plan; first?: boolean }): ReactNode {
  const wording = useReceiptContext();
  const { navigate } = useNavigation();
  const tag = planTag(wording.t, plan);
  const row: RowProps = {
    ...summarizePlan(plan, wording),
    remark: tag ? undefined : timing(wording.t, plan),
    spoken: tag?.label,
    first,
    children: tag && <Badge {...tag} />,
    onPress: () => navigate('Plan', { id: plan.id }),
  };
  return plan.kind === 'targetRate' && !tag ? <TargetRow {...row} plan={plan} /> : <Row {...row} />;
}
