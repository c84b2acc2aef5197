import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../hooks/resources';
import { dayText } from '../text/dates';
import { summarize } from '../text/transactionSummary';
import { dotted } from '../text/wording';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Row } from './Row';

interface TransactionRowProps {
  transaction: Transaction;
  /** In place of "Kind · Day". */
  subtitle?: string;
  /** Completed is the usual state, so it has no badge unless asked for. */
  badgeCompleted?: boolean;
  first?: boolean;
}

/** Any transaction. It opens the receipt. */
export function TransactionRow({
  transaction,
  subtitle,
  badgeCompleted,
  first,
}: TransactionRowProps): ReactNode {
  const wording = useWording();
  const navigation = useNavigation();
  const { icon, title, kind, signedTotal, tone, undone, tags } = summarize(transaction, wording);
  const tag = badgeCompleted || transaction.status !== 'completed' ? tags.at(-1) : undefined;
  return (
    <Row
      icon={icon}
      title={title}
      subtitle={subtitle ?? dotted(kind !== title && kind, dayText(wording.t, transaction.createdAt))}
      spoken={dotted(signedTotal, ...tags.map(({ label }) => label))}
      first={first}
      onPress={() => navigation.navigate('Receipt', { id: transaction.id })}
    >
      <AppText
        variant={undone ? 'label' : 'strong'}
        tone={tone}
        align="right"
        tabular
        style={undone && styles.undone}
      >
        {signedTotal}
      </AppText>
      {tag && <Badge {...tag} />}
    </Row>
  );
}

const styles = StyleSheet.create({ undone: { textDecorationLine: 'line-through' } });
