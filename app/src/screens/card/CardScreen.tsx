import type { Card as PayrollCard } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Toggle } from '../../components/Toggle';
import { Unloaded } from '../../components/Unloaded';
import { WalletStatusNotice } from '../../components/WalletStatusNotice';
import { useConfig, useUser, useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { CardFace } from './CardFace';
import { DetailsSheet } from './DetailsSheet';
import { Purchases } from './Purchases';
import { ReplaceSheet } from './ReplaceSheet';

function CardControls({ card }: { card: PayrollCard }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const freeze = useWrite('PATCH /card');
  const [sheet, setSheet] = useState<'details' | 'replace'>();
  const closeSheet = (): void => setSheet(undefined);

  return (
    <>
      <Card list>
        <Toggle
          icon="lock"
          listed="first"
          label={t('card.freeze')}
          hint={t('card.freezeHint')}
          value={card.status === 'frozen'}
          disabled={!online || freeze.busy}
          onChange={(on) => freeze.run({ body: { status: on ? 'frozen' : 'active' } })}
        />
        <Row
          icon="eye"
          title={t('card.details.title')}
          subtitle={t('card.details.hint')}
          chevron
          disabled={!online}
          onPress={() => setSheet('details')}
        />
        <Row
          icon="alert-circle"
          tint="warning"
          title={t('card.replace.title')}
          subtitle={t('card.replace.hint')}
          chevron
          disabled={!online}
          onPress={() => setSheet('replace')}
        />
      </Card>
      <ErrorNotice error={freeze.error} />
      {sheet === 'details' && <DetailsSheet onClose={closeSheet} />}
      {sheet === 'replace' && <ReplaceSheet card={card} onClose={closeSheet} />}
    </>
  );
}

function ClosedNotice({ replacing }: Pick<PayrollCard, 'replacing'>): ReactNode {
  const { t } = useTranslation();
  const { contact } = useConfig().operator;
  // Its hint is that the money is still there.
  if (useUser().walletStatus === 'closed') return null;
  return replacing ? (
    <Notice busy tone="link" title={t('card.replacing')} detail={t('card.replacingHint')} />
  ) : (
    <Notice icon="slash" title={t('errors.codes.CARD_CLOSED')} detail={t('card.closedHint', { contact })} />
  );
}

export function CardScreen(): ReactNode {
  const { t, money } = useWording();
  const { data: card, error, refetch } = useRead('GET /card', {});

  return (
    <Screen refreshable>
      <WalletStatusNotice />
      {card ? (
        <>
          <CardFace card={card} />
          {card.status === 'closed' ? (
            <ClosedNotice replacing={card.replacing} />
          ) : (
            <CardControls key={card.id} card={card} />
          )}
          {card.owedMinor > 0 && (
            <Notice
              title={t('card.owed', { amount: money(card.owedMinor, USD.code) })}
              detail={t('card.owedHint')}
            />
          )}
          <Purchases />
        </>
      ) : (
        <Unloaded error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
