import type { Account } from '@wallet/core/contract';
import { MAX_SUB_ACCOUNTS } from '@wallet/core/limits';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useAccounts, useWording } from '../../hooks/resources';
import { useOnline } from '../../state/connectivity';
import { space } from '../../theme';
import type { ScreenProps } from '../routes';
import { DetailsSheet } from './DetailsSheet';
import { GoalBar, goalText } from './GoalProgress';

/** The sum in each currency. No rate is needed, so it is right offline too. */
function SetAside({ accounts }: { accounts: Account[] }): ReactNode {
  const { t, money } = useWording();
  const sums = new Map<string, bigint>();
  for (const { currency, balanceMinor } of accounts)
    sums.set(currency, (sums.get(currency) ?? 0n) + BigInt(balanceMinor));
  return (
    <Card>
      <AppText variant="meta" tone="muted">
        {t('subAccounts.setAside')}
      </AppText>
      {[...sums].map(([currency, sumMinor]) => (
        <AppText key={currency} variant="title" tabular>
          {money(sumMinor, currency)}
        </AppText>
      ))}
    </Card>
  );
}

export function SubAccountsScreen({ navigation }: ScreenProps<'SubAccounts'>): ReactNode {
  const wording = useWording();
  const { t, money, currencyName } = wording;
  const online = useOnline();
  const { data, error, refetch } = useAccounts();
  const [creating, setCreating] = useState(false);
  const subAccounts = data?.items.filter(({ kind }) => kind === 'sub');
  const full = (subAccounts?.length ?? 0) >= MAX_SUB_ACCOUNTS;

  return (
    <Screen
      refreshable
      footer={
        <>
          {full && (
            <AppText variant="meta" tone="muted" align="center">
              {t('errors.reasons.subAccounts')}
            </AppText>
          )}
          <Button
            label={t('subAccounts.create')}
            disabled={!online || full}
            onPress={() => setCreating(true)}
          />
        </>
      }
    >
      {subAccounts && subAccounts.length > 1 && <SetAside accounts={subAccounts} />}
      {subAccounts ? (
        <Card list>
          {subAccounts.length === 0 && (
            <EmptyNote icon="layers" title={t('subAccounts.none')} hint={t('subAccounts.noneHint')} />
          )}
          {subAccounts.map((account, index) => (
            <View key={account.id}>
              <Row
                first={index === 0}
                icon={account.goalMinor ? 'target' : 'layers'}
                title={account.name}
                flag={account.currency}
                subtitle={goalText(wording, account) ?? currencyName(account.currency)}
                amount={money(account.balanceMinor, account.currency)}
                onPress={() => navigation.navigate('SubAccount', { id: account.id })}
              />
              {account.goalMinor !== undefined && (
                <View style={styles.goal}>
                  <GoalBar account={account} />
                </View>
              )}
            </View>
          ))}
        </Card>
      ) : (
        <Unloaded error={error} onRetry={refetch} />
      )}
      <DetailsSheet open={creating} onClose={() => setCreating(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ goal: { marginBottom: space.md } });
