import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyNote } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/resources';

/** Shows its screen only to a user who may make transfers. */
export function TransferGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  if (useUser().p2pAllowed) return children;
  return (
    <Screen>
      <Card>
        <EmptyNote icon="map-pin" title={t('errors.codes.P2P_BLOCKED')} hint={t('move.blockedHint')} />
      </Card>
    </Screen>
  );
}
