import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';

const WAYS = [
  { route: 'Send', icon: 'send', hint: 'move.sendHint' },
  { route: 'Request', icon: 'download', hint: 'move.requestHint' },
  { route: 'Mexico', icon: 'globe', hint: 'move.mexicoHint' },
  { route: 'Convert', icon: 'refresh-cw', hint: 'move.convertHint' },
] as const;

export function MoveScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen>
      <Card list>
        {WAYS.map(({ route, icon, hint }, index) => (
          <Row
            key={route}
            first={index === 0}
            chevron
            icon={icon}
            title={t(`titles.${route}`)}
            subtitle={t(hint)}
            onPress={() => navigate(route)}
          />
        ))}
      </Card>
    </Screen>
  );
}
