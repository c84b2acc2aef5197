import { useNavigation } from '@react-navigation/native';
import type { Account } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { roughRateText } from '@wallet/core/rates';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import { RateTrend } from '../../components/RateTrend';
import { Tappable } from '../../components/Tappable';
import { useWording } from '../../hooks/resources';
import { useRate } from '../../hooks/useRate';
import { dotted } from '../../text/wording';
import { space } from '../../theme';

const NARROW_SCREEN = 360;

/** What a dollar buys now. The line keeps its height without a rate, so that nothing below it moves. */
function RateNote({ currency, narrow }: { currency: string; narrow: boolean }): ReactNode {
  const { rate } = useRate(USD.code, currency);
  return (
    <AppText variant="meta" tone="muted" tabular>
      {rate ? `1 ${USD.code} = ${roughRateText(rate.clientRate)} ` : '\u00a0'}
      {!narrow && <RateTrend rate={rate} />}
    </AppText>
  );
}

function Tile({ account: { id, currency, balanceMinor } }: { account: Account }): ReactNode {
  const { t, money, currencyName } = useWording();
  const { navigate } = useNavigation();
  const narrow = useWindowDimensions().width < NARROW_SCREEN;
  const isMain = currency === USD.code;
  const name = dotted(currencyName(currency), isMain && t('common.mainAccount'));
  const balance = money(balanceMinor, currency);
  return (
    <Tappable
      testID={`balance:${currency}`}
      label={dotted(name, balance)}
      onPress={() => navigate('Activity', { accountId: id })}
      style={styles.tile}
    >
      <Card style={styles.tileCard}>
        <View style={styles.name}>
          <Flag of={currency} size={15} />
          <AppText variant="meta" tone="muted" style={styles.shrink}>
            {name}
          </AppText>
        </View>
        <AppText variant={narrow ? 'strong' : 'heading'} tabular>
          {balance}
        </AppText>
        {isMain ? (
          <AppText variant="meta" tone="muted">
            {t('home.onCard')}
          </AppText>
        ) : (
          <RateNote currency={currency} narrow={narrow} />
        )}
      </Card>
    </Tappable>
  );
}

/** A tile for each currency balance, then a chip for each sub-account. */
export function Balances({ accounts }: { accounts: Account[] }): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const balances = accounts.filter(({ kind }) => kind === 'main');
  const subAccounts = accounts.filter(({ kind }) => kind === 'sub');

  return (
    <View>
      <View style={styles.tiles}>
        {balances.map((account) => (
          <Tile key={account.id} account={account} />
        ))}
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
          label={`+ ${t('titles.SubAccounts')}`}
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
  tileCard: { flexGrow: 1, gap: 1, padding: space.md },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: 7, marginBottom: -5 },
});
