import type { ListedSession } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { dateTimeText } from '../../text/dates';

export function SessionsScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error, refetch } = useRead('GET /sessions', {}, { staleTime: 0 });
  const end = useWrite('DELETE /sessions/{id}');

  function rowOf(
    { id, device = t('sessions.unnamed'), createdAt, current }: ListedSession,
    place: number,
  ): ReactNode {
    const signOut = {
      label: t('sessions.end'),
      spoken: t('sessions.endNamed', { device }),
      disabled: !online || end.busy,
      onPress: () => end.run({ params: { id } }),
    };
    return (
      <Row
        key={id}
        first={place === 0}
        icon="smartphone"
        title={device}
        subtitle={t('sessions.since', { when: dateTimeText(t, createdAt) })}
        button={current ? undefined : signOut}
        highlight={current ? { text: t('sessions.current'), tone: 'positive' } : undefined}
      />
    );
  }

  return (
    <Screen refreshable>
      <AppText tone="muted">{t('sessions.hint')}</AppText>
      {data ? <Card list>{data.items.map(rowOf)}</Card> : <Unloaded error={error} onRetry={refetch} />}
      <ErrorNotice error={end.error} />
    </Screen>
  );
}
