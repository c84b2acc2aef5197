import { useNavigation } from '@react-navigation/native';
import type { Plan } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider, Lines } from '../../components/Lines';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useRead } from '../../hooks/useRead';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { useOnline } from '../../state/connectivity';
import { obstacleText, outlookText, planDetails, summarizePlan } from '../../text/plans';
import { space } from '../../theme';
import type { ScreenProps } from '../routes';
import { PlanActions } from './PlanActions';
import { planTag } from './PlanRow';
import { PlanRuns } from './PlanRuns';

function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const wording = useReceiptContext();
  const { t } = wording;
  const { waiting, covered } = plan;
  const tag = planTag(t, plan);
  return (
    <Card list>
      <Row first {...summarizePlan(plan, wording)}>
        {tag && <Badge {...tag} />}
      </Row>
      <View style={styles.outlook}>
        <View aria-live="polite">
          <AppText variant="heading">{outlookText(plan, wording)}</AppText>
          {waiting && <AppText tone="warning">{obstacleText(waiting, wording)}</AppText>}
          {!tag && covered !== undefined && (
            <AppText tone={covered ? 'positive' : 'warning'}>
              {t(covered ? 'plans.covered' : 'plans.notCovered')}
            </AppText>
          )}
        </View>
        <Divider />
        <Lines lines={planDetails(plan, wording)} />
      </View>
    </Card>
  );
}

/** Leads to what the plan is about. A bill that it will not pay, and a rate that it has told of, need the user. */
function SubjectButton({ plan }: { plan: Exclude<Plan, { kind: 'payday' }> }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (plan.kind === 'targetRate') {
    const pair = { from: plan.currency, to: plan.toCurrency };
    const told = plan.lastRun?.outcome === 'told';
    return (
      <Button
        variant={told ? 'primary' : 'secondary'}
        label={t('plans.seeRate')}
        onPress={() => navigate('Rate', pair)}
      />
    );
  }
  const { payeeId, waiting, pausedBecause } = plan;
  if (pausedBecause && plan.status === 'paused')
    return <Button label={t('receipt.next.checkNumber')} onPress={() => navigate('Payee', { payeeId })} />;
  return (
    <Button
      variant={waiting ? 'primary' : 'secondary'}
      label={t('plans.seeBill')}
      onPress={() => navigate('PayBill', { payeeId }, { pop: true })}
    />
  );
}

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactNode {
  const { id } = route.params;
  const online = useOnline();
  const listed = useRead('GET /plans', {}).data?.items.find((each) => each.id === id);
  const { data: plan = listed, error, refetch } = useRead('GET /plans/{id}', { params: { id } });
  if (!plan) {
    return (
      <Screen>
        <Unloaded error={error} onRetry={refetch} />
      </Screen>
    );
  }
  const ended = plan.status === 'ended';
  return (
    <Screen
      refreshable
      footer={plan.kind !== 'payday' && plan.endedBecause !== 'payeeRemoved' && <SubjectButton plan={plan} />}
    >
      {online && <ErrorNotice error={error} onRetry={refetch} />}
      <PlanCard plan={plan} />
      {!ended && <PlanActions plan={plan} />}
      <PlanRuns id={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ outlook: { gap: space.md, paddingTop: space.xs, paddingBottom: 10 } });
