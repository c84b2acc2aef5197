import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../state/connectivity';
import { NewPlanSheet } from '../move/NewPlanSheet';
import { PlanRow } from './PlanRow';

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error, refetch } = useRead('GET /plans', {});
  const [choosing, setChoosing] = useState(false);
  const plans = data?.items ?? [];
  const groups = [
    { title: t('titles.Bills'), items: plans.filter((plan) => 'payeeId' in plan) },
    { title: t('plans.groups.payday'), items: plans.filter(({ kind }) => kind === 'payday') },
    { title: t('plans.groups.targetRate'), items: plans.filter(({ kind }) => kind === 'targetRate') },
  ].filter(({ items }) => items.length > 0);

  return (
    <Screen refreshable footer={<Button label={t('plans.new')} onPress={() => setChoosing(true)} />}>
      {data ? (
        online && <ErrorNotice error={error} onRetry={refetch} />
      ) : (
        <Unloaded error={error} onRetry={refetch} />
      )}
      {groups.map(({ title, items }) => (
        <Card key={title} list title={title}>
          {items.map((plan) => (
            <PlanRow key={plan.id} plan={plan} />
          ))}
        </Card>
      ))}
      {data?.items.length === 0 && (
        <Card>
          <EmptyNote icon="repeat" title={t('plans.none')} hint={t('plans.noneHint')} />
        </Card>
      )}
      <NewPlanSheet open={choosing} onClose={() => setChoosing(false)} />
    </Screen>
  );
}
