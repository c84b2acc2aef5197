import { useNavigation } from '@react-navigation/native';
import { XBORDER_FEE_MINOR } from '@wallet/core/limits';
import { USD } from '@wallet/core/money';
import { roughRateText } from '@wallet/core/rates';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { WalletStatusNotice } from '../../components/WalletStatusNotice';
import { useUser, useWording } from '../../hooks/resources';
import { useRate } from '../../hooks/useRate';
import { rateLine } from '../../text/wording';
import { SendAgain } from './SendAgain';
import { YourPlans } from './YourPlans';

export function MoveScreen(): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const { p2pAllowed } = useUser();
  const { rate } = useRate(USD.code, 'MXN');
  const ways = [
    { route: 'Send', icon: 'send', hint: t('move.sendHint') },
    { route: 'Request', icon: 'download', hint: t('move.requestHint') },
    {
      route: 'Mexico',
      icon: 'globe',
      hint: t('move.mexicoHint', { fee: money(XBORDER_FEE_MINOR, USD.code) }),
    },
    {
      route: 'Convert',
      icon: 'refresh-cw',
      hint: rate ? rateLine(USD.code, rate.to, roughRateText(rate.clientRate)) : t('move.convertHint'),
    },
  ] as const;

  return (
    <Screen refreshable>
      <WalletStatusNotice />
      {p2pAllowed && <SendAgain />}
      <Card list>
        {ways.map(({ route, icon, hint }, index) => (
          <Row
            key={route}
            first={index === 0}
            chevron
            icon={icon}
            title={t(`titles.${route}`)}
            subtitle={hint}
            onPress={() => navigate(route)}
          />
        ))}
      </Card>
      <YourPlans />
    </Screen>
  );
}
