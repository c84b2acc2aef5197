import { useNavigation } from '@react-navigation/native';
import { USD } from '@wallet/core/money';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useConfig, useUser, useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';

/** What limits the use of the balances below: a hold on the wallet, and money owed on the card. */
export function WalletNotices(): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const { walletStatus } = useUser();
  const { operator } = useConfig();
  const owedMinor = useRead('GET /card', {}).data?.owedMinor ?? 0;
  return (
    <>
      {(walletStatus === 'held' || walletStatus === 'closed') && (
        <Notice
          icon="lock"
          title={t(`home.${walletStatus}.title`)}
          detail={t(`home.${walletStatus}.detail`, operator)}
        />
      )}
      {owedMinor > 0 && (
        <Notice
          icon="credit-card"
          title={t('home.owed.title', { amount: money(owedMinor, USD.code) })}
          detail={t('home.owed.detail')}
          actions={[{ label: t('home.owed.action'), onPress: () => navigate('Tabs', { screen: 'Card' }) }]}
        />
      )}
    </>
  );
}
