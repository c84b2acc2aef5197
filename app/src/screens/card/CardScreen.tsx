import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Toggle } from '../../components/Toggle';
import { TransactionsCard } from '../../components/TransactionsCard';
import { Unloaded } from '../../components/Unloaded';
import { useConfig } from '../../hooks/resources';
import { useCopy } from '../../hooks/useCopy';
import { useRead } from '../../hooks/useRead';
import { useSubmit } from '../../hooks/useSubmit';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { useWallet } from '../../state/SessionProvider';
import { CardFace } from './CardFace';

function CardControls({ frozen }: { frozen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { api } = useWallet();
  const online = useOnline();
  const freeze = useWrite('PATCH /card');
  const { copy, result } = useCopy();
  // The number goes straight to the clipboard, and into no state or cache.
  const reveal = useSubmit(async () => copy((await api.call('POST /card/reveal', {})).number));

  return (
    <>
      <Card>
        <Toggle
          label={t('card.freeze')}
          hint={t('card.freezeHint')}
          value={frozen}
          disabled={!online || freeze.busy}
          onChange={(on) => freeze.run({ body: { status: on ? 'frozen' : 'active' } })}
        />
      </Card>
      <ErrorNotice error={freeze.error ?? reveal.error} />
      <Button
        variant="secondary"
        label={result ?? t('card.copyNumber')}
        busy={reveal.busy}
        disabled={!online}
        onPress={reveal.run}
      />
    </>
  );
}

export function CardScreen(): ReactNode {
  const { t } = useTranslation();
  const { contact } = useConfig().operator;
  const { data: card, error, refetch } = useRead('GET /card', {});

  return (
    <Screen refreshable>
      {card ? (
        <>
          <CardFace card={card} />
          {card.status === 'closed' ? (
            <Notice
              icon="slash"
              title={t('errors.codes.CARD_CLOSED')}
              detail={t('card.closedHint', { contact })}
            />
          ) : (
            <CardControls frozen={card.status === 'frozen'} />
          )}
          <TransactionsCard
            title={t('card.transactions')}
            filter={{ type: 'card' }}
            empty={{ icon: 'shopping-bag', title: t('card.none'), hint: t('card.noneHint') }}
          />
        </>
      ) : (
        <Unloaded error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
