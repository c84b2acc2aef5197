import type { Plan } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { QuestionSheet } from '../../components/QuestionSheet';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { useWrite } from '../../hooks/useWrite';
import { dateText } from '../../text/dates';
import { summarizePlan } from '../../text/plans';

interface QuestionProps {
  plan: Plan;
  onClose: () => void;
}

export function EndPlanSheet({ plan, onClose }: QuestionProps): ReactNode {
  const wording = useReceiptContext();
  const { t } = wording;
  const end = useWrite('DELETE /plans/{id}', onClose);
  return (
    <QuestionSheet
      open
      title={t('plans.end.title')}
      subtitle={summarizePlan(plan, wording).title}
      detail={t('payeeId' in plan ? 'plans.end.billDetail' : 'plans.end.detail')}
      confirm={{ label: t('plans.end.confirm'), onPress: () => end.run({ params: { id: plan.id } }) }}
      closeLabel={t('plans.end.keep')}
      write={end}
      onClose={onClose}
    />
  );
}

export function SkipPlanSheet({ plan, onClose }: QuestionProps): ReactNode {
  const wording = useReceiptContext();
  const { t } = wording;
  const { id, kind, nextDate } = plan;
  const skip = useWrite('POST /plans/{id}/skip', onClose);
  return (
    <QuestionSheet
      open
      title={nextDate ? t('plans.skip.titleOn', { date: dateText(t, nextDate) }) : t('plans.skip.title')}
      subtitle={summarizePlan(plan, wording).title}
      detail={t(kind === 'payday' ? 'plans.skip.paydayDetail' : 'plans.skip.billDetail')}
      confirm={{ label: t('plans.skip.confirm'), onPress: () => skip.run({ params: { id } }) }}
      closeLabel={t('plans.skip.keep')}
      write={skip}
      onClose={onClose}
    />
  );
}
