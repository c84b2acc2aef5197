import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../hooks/resources';
import { dayText, timeText } from '../text/dates';
import { movementOf, summarize } from '../text/transactionSummary';
import { dotted, type Wording } from '../text/wording';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Row } from './Row';

interface TransactionRowProps {
  transaction: Transaction;
  /** The account being listed. The row then shows what happened to it. */
  accountId?: string;
  /** `time` is for a row under its day's heading. */
  when?: 'day' | 'time';
  /** In place of "Kind · Day". */
  subtitle?: string;
  /** Completed is the usual state, so it has no badge unless asked for. */
  badgeCompleted?: boolean;
  first?: boolean;
}

/** `Held 40.00` or `Charged 24.00`, for a purchase whose amount is not the whole story. */
function heldText(
  { amountMinor, heldMinor, settledMinor = 0, currency }: Transaction,
  { t, amount }: Wording,
): string | false {
  if (settledMinor > amountMinor) return t('transaction.charged', { amount: amount(settledMinor, currency) });
  return heldMinor !== undefined && t('transaction.held', { amount: amount(heldMinor, currency) });
}

/** Any transaction. It opens the receipt. */
export function TransactionRow({
  transaction,
  accountId,
  when = 'day',
  subtitle,
  badgeCompleted,
  first,
}: TransactionRowProps): ReactNode {
  const wording = useWording();
  const navigation = useNavigation();
  const { id, status, createdAt } = transaction;
  const { icon, tint, initialsOf, title, kind, tags } = summarize(transaction, wording, accountId);
  const { amount, tone, otherSide, struckOut } = movementOf(transaction, wording, accountId);
  const tag = badgeCompleted || status !== 'completed' ? tags.at(-1) : undefined;
  const moment = when === 'day' ? dayText(wording.t, createdAt) : timeText(createdAt);
  return (
    <Row
      icon={icon}
      tint={tint}
      initialsOf={initialsOf}
      title={title}
      subtitle={subtitle ?? dotted(heldText(transaction, wording) || (kind !== title && kind), moment)}
      spoken={dotted(amount, otherSide, ...tags.map(({ label }) => label))}
      first={first}
      onPress={() => navigation.navigate('Receipt', { id })}
    >
      <AppText
        variant={struckOut ? 'label' : 'strong'}
        tone={tone}
        align="right"
        tabular
        style={struckOut && styles.struckOut}
      >
        {amount}
      </AppText>
      {otherSide && (
        <AppText variant="meta" tone="muted" align="right" tabular>
          {otherSide}
        </AppText>
      )}
      {tag && <Badge {...tag} />}
    </Row>
  );
}

const styles = StyleSheet.create({ struckOut: { textDecorationLine: 'line-through' } });
