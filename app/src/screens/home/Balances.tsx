import { useNavigation } from '@react-navigation/native';
import type { Account } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Tappable } from '../../components/Tappable';
import { useWording } from '../../hooks/resources';
import { dotted } from '../../text/wording';
import { space } from '../../theme';

const NARROW_SCREEN = 360;

/** A tile for each currency balance, then a chip for each sub-account. */
export function Balances({ accounts }: { accounts: Account[] }): ReactNode {
  const { t, money, currencyName } = useWording();
  const { navigate } = useNavigation();
  const narrow = useWindowDimensions().width < NARROW_SCREEN;
  const balances = accounts.filter(({ kind }) => kind === 'main');
  const subAccounts = accounts.filter(({ kind }) => kind === 'sub');

  return (
    <View>
      <View style={styles.tiles}>
        {balances.map(({ id, currency, balanceMinor }) => {
          const name = dotted(currencyName(currency), currency === 'USD' && t('common.mainAccount'));
          const balance = money(balanceMinor, currency);
          return (
            <Tappable
              key={id}
              testID={`balance:${currency}`}
              label={dotted(name, balance)}
              onPress={() => navigate('Activity', { accountId: id })}
              style={styles.tile}
            >
              <Card style={styles.tileCard}>
                <AppText variant="meta" tone="muted">
                  {name}
                </AppText>
                <AppText variant={narrow ? 'strong' : 'heading'} tabular>
                  {balance}
                </AppText>
              </Card>
            </Tappable>
          );
        })}
      </View>
      <View style={styles.chips}>
        {subAccounts.map(({ id, name, currency, balanceMinor }) => (
          <PillButton
            key={id}
            label={dotted(name, money(balanceMinor, currency))}
            onPress={() => navigate('SubAccount', { id })}
          />
        ))}
        <PillButton
          label={subAccounts.length > 0 ? '+' : `+ ${t('titles.SubAccounts')}`}
          spoken={t('titles.SubAccounts')}
          onPress={() => navigate('SubAccounts')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, minWidth: '45%' },
  tileCard: { flexGrow: 1, justifyContent: 'space-between', gap: 0, padding: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: 7, marginBottom: -5 },
});
