import type { Account } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TransactionsCard } from '../../components/TransactionsCard';
import { Unloaded } from '../../components/Unloaded';
import { useAccounts, useWording } from '../../hooks/resources';
import { useTrackedPayment } from '../../hooks/useMoneyAction';
import { useOnline } from '../../state/connectivity';
import { space } from '../../theme';
import type { ScreenProps } from '../routes';
import { DeleteSheet } from './DeleteSheet';
import { DetailsSheet } from './DetailsSheet';
import { GoalBar, goalText } from './GoalProgress';
import { MoveSheet } from './MoveSheet';

const DIRECTIONS = ['in', 'out'] as const;

function Balance({ account }: { account: Account }): ReactNode {
  const wording = useWording();
  const goal = goalText(wording, account);
  const toGoMinor = (account.goalMinor ?? 0) - account.balanceMinor;
  return (
    <Card title={account.name}>
      <AppText variant="title" tabular>
        {wording.money(account.balanceMinor, account.currency)}
      </AppText>
      <GoalBar account={account} />
      {goal !== undefined && (
        <AppText variant="meta" tone="muted">
          {goal}
        </AppText>
      )}
      {goal !== undefined && (
        <AppText tone={toGoMinor > 0 ? 'text' : 'positive'}>
          {toGoMinor > 0
            ? wording.t('subAccounts.toGo', { amount: wording.money(toGoMinor, account.currency) })
            : wording.t('subAccounts.reached')}
        </AppText>
      )}
    </Card>
  );
}

function SubAccount({ account, onDeleted }: { account: Account; onDeleted: () => void }): ReactNode {
  const { t } = useWording();
  const online = useOnline();
  const cannotMove = useTrackedPayment() !== undefined || !online;
  const [step, setStep] = useState<'in' | 'out' | 'edit' | 'delete' | 'notEmpty'>();
  const close = (): void => setStep(undefined);
  const empty = account.balanceMinor === 0;

  return (
    <Screen
      refreshable
      footer={
        <>
          {step !== 'in' && step !== 'out' && <PaymentNotice />}
          {step === 'notEmpty' && <Notice title={t('errors.codes.BALANCE_NOT_ZERO')} />}
          <View style={styles.pair}>
            <View style={styles.half}>
              <Button
                variant="secondary"
                label={t('subAccounts.moveOut')}
                disabled={cannotMove || empty}
                onPress={() => setStep('out')}
              />
            </View>
            <View style={styles.half}>
              <Button label={t('subAccounts.moveIn')} disabled={cannotMove} onPress={() => setStep('in')} />
            </View>
          </View>
        </>
      }
    >
      <Balance account={account} />
      <Card list>
        <Row
          first
          chevron
          icon="edit-2"
          title={t('subAccounts.edit')}
          disabled={!online}
          onPress={() => setStep('edit')}
        />
        <Row
          chevron
          icon="trash-2"
          tint="negative"
          title={t('subAccounts.delete')}
          disabled={!online}
          onPress={() => setStep(empty ? 'delete' : 'notEmpty')}
        />
      </Card>
      <TransactionsCard
        title={t('subAccounts.transactions')}
        filter={{ accountId: account.id }}
        empty={{ icon: 'inbox', title: t('transaction.none'), hint: t('subAccounts.noTransactionsHint') }}
      />
      {DIRECTIONS.map((direction) => (
        <MoveSheet
          key={direction}
          account={account}
          direction={direction}
          open={step === direction}
          onClose={close}
        />
      ))}
      <DetailsSheet account={account} open={step === 'edit'} onClose={close} />
      <DeleteSheet account={account} open={step === 'delete'} onClose={close} onDeleted={onDeleted} />
    </Screen>
  );
}

export function SubAccountScreen({ navigation, route }: ScreenProps<'SubAccount'>): ReactNode {
  const { t } = useWording();
  const { data, error, refetch } = useAccounts();
  const account = data?.items.find(({ id }) => id === route.params.id);
  if (account) return <SubAccount account={account} onDeleted={navigation.goBack} />;
  return (
    <Screen>
      {data ? (
        <Card>
          <EmptyNote icon="layers" title={t('subAccounts.gone')} />
        </Card>
      ) : (
        <Unloaded error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, minWidth: '45%' },
});
