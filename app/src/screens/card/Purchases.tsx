import { useNavigation } from '@react-navigation/native';
import type { CardDecline } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { TextLink } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Row } from '../../components/Row';
import { TransactionRow } from '../../components/TransactionRow';
import { Unloaded } from '../../components/Unloaded';
import { useWording } from '../../hooks/resources';
import { useErrorText } from '../../hooks/useErrorText';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../state/connectivity';
import { dayText } from '../../text/dates';
import { dotted } from '../../text/wording';

const SHOWN = 10;
/** So that a run of declines cannot push every purchase out of sight. */
const SHOWN_DECLINES = 5;

function DeclineRow({ amountMinor, merchant, reason, at }: CardDecline): ReactNode {
  const { t, money } = useWording();
  return (
    <Row
      icon="slash"
      tint="negative"
      title={merchant ?? t('card.purchase')}
      subtitle={dotted(t(`card.declines.${reason}`), dayText(t, at))}
    >
      <AppText variant="label" tone="muted" tabular style={styles.struckOut}>
        {money(amountMinor, USD.code)}
      </AppText>
      <Badge label={t('card.declined')} tone="negative" />
    </Row>
  );
}

/** The card's latest transactions, with its declines among them. */
export function Purchases(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const online = useOnline();
  const errorText = useErrorText();
  const { data, error, refetch } = useRead('GET /transactions', { query: { type: 'card', limit: SHOWN } });
  const declines = useRead('GET /card/declines', { query: { limit: SHOWN_DECLINES } });
  if (!data) return <Unloaded error={error} onRetry={refetch} />;

  const rows = [
    ...data.items.map((each) => ({
      at: each.createdAt,
      row: <TransactionRow key={each.id} transaction={each} />,
    })),
    ...(declines.data?.items ?? []).map((each, place) => ({
      at: each.at,
      row: <DeclineRow key={place} {...each} />,
    })),
  ].sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
  const seeAll = (
    <TextLink label={t('common.seeAll')} onPress={() => navigate('Activity', { type: 'card' })} />
  );
  return (
    <Card list title={t('card.transactions')} action={data.items.length > 0 && seeAll}>
      {online && <FieldError message={errorText(error ?? declines.error)} />}
      {rows.length === 0 && (
        <EmptyNote icon="shopping-bag" title={t('card.none')} hint={t('card.noneHint')} />
      )}
      {rows.slice(0, SHOWN).map(({ row }) => row)}
    </Card>
  );
}

const styles = StyleSheet.create({ struckOut: { textDecorationLine: 'line-through' } });
