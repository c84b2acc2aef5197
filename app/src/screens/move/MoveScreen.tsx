import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';

export function MoveScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen>
      <Card list>
        <Row
          first
          chevron
          icon="refresh-cw"
          title={t('titles.Convert')}
          subtitle={t('move.convertHint')}
          onPress={() => navigate('Convert')}
        />
      </Card>
    </Screen>
  );
}
