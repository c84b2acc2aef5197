import type { MoneyRequest } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { type Action, PillButtons } from '../../components/Button';
import { Row } from '../../components/Row';
import { useUser, useWording } from '../../hooks/resources';
import { dateText, dayText } from '../../text/dates';
import { dotted } from '../../text/wording';
import { space, type Tone } from '../../theme';

const STATUS_TONES: Record<MoneyRequest['status'], Tone> = {
  open: 'warning',
  paid: 'positive',
  declined: 'negative',
  cancelled: 'muted',
  expired: 'muted',
};

export function RequestRow({ request, actions }: { request: MoneyRequest; actions: Action[] }): ReactNode {
  const { t, money } = useWording();
  const { status, fromName, toName, note, expiresAt, createdAt } = request;
  const received = request.toUserId === useUser().id;
  const when =
    status === 'open' ? t('requests.expires', { date: dateText(t, expiresAt) }) : dayText(t, createdAt);

  return (
    <View testID="request">
      <Row
        initialsOf={received ? fromName : toName}
        title={received ? t('requests.received', { name: fromName }) : t('requests.made', { name: toName })}
        subtitle={dotted(note, when)}
        amount={money(request.amountMinor, request.currency)}
      >
        <Badge label={t(`requests.status.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <PillButtons actions={actions} style={styles.actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Under the row's words, past its icon.
  actions: { marginLeft: 46, marginTop: -space.sm, marginBottom: space.xs },
});
