import type { Transaction } from '@wallet/core/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TransactionRow } from '../../components/TransactionRow';
import { useWording } from '../../hooks/resources';
import { dayText } from '../../text/dates';
import { colors, radius, space } from '../../theme';

interface DayRowProps {
  transaction: Transaction;
  /** The account being listed, if it is one. */
  accountId: string | undefined;
  firstOfDay: boolean;
  lastOfDay: boolean;
}

/** One slice of a day's card. Rows are drawn one by one, so that a long day is virtualized too. */
export const DayRow = memo(function DayRow({
  transaction,
  accountId,
  firstOfDay,
  lastOfDay,
}: DayRowProps): ReactNode {
  const wording = useWording();
  return (
    <>
      {firstOfDay && (
        <AppText variant="label" tone="muted" role="heading" style={styles.day}>
          {dayText(wording.t, transaction.createdAt)}
        </AppText>
      )}
      <View style={[styles.slice, firstOfDay && styles.top, lastOfDay && styles.bottom]}>
        <TransactionRow transaction={transaction} accountId={accountId} when="time" first={firstOfDay} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  day: { marginTop: space.md, marginBottom: space.sm },
  slice: {
    paddingHorizontal: space.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
