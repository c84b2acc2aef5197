import { useNavigation } from '@react-navigation/native';
import { USD } from '@wallet/core/money';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { WalletStatusNotice } from '../../components/WalletStatusNotice';
import { useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';

/** What limits the use of the balances below: a hold on the wallet, and money owed on the card. */
export function WalletNotices(): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const owedMinor = useRead('GET /card', {}).data?.owedMinor ?? 0;
  return (
    <>
      <WalletStatusNotice />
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
