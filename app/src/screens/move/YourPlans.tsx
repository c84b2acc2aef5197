import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, TextLink } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { Unloaded } from '../../components/Unloaded';
import { useRead } from '../../hooks/useRead';
import { PlanRow } from '../plans/PlanRow';
import { NewPlanSheet } from './NewPlanSheet';

const MOST_SHOWN = 5;

export function YourPlans(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data, error, refetch } = useRead('GET /plans', {});
  const [choosing, setChoosing] = useState(false);
  if (!data) return <Unloaded error={error} onRetry={refetch} />;
  const plans = data.items;
  return (
    <Card
      list
      title={t('move.plans.title')}
      action={<PillButton label={t('plans.new')} onPress={() => setChoosing(true)} />}
    >
      {plans.length === 0 && <EmptyNote icon="repeat" title={t('plans.none')} hint={t('plans.noneHint')} />}
      {plans.slice(0, MOST_SHOWN).map((plan) => (
        <PlanRow key={plan.id} plan={plan} />
      ))}
      {plans.length > MOST_SHOWN && <TextLink label={t('common.seeAll')} onPress={() => navigate('Plans')} />}
      <NewPlanSheet open={choosing} onClose={() => setChoosing(false)} />
    </Card>
  );
}
