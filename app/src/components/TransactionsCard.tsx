import { useNavigation } from '@react-navigation/native';
import type { Transaction, TransactionType } from '@wallet/core/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../hooks/useErrorText';
import { useRead } from '../hooks/useRead';
import { useOnline } from '../state/connectivity';
import { TextLink } from './Button';
import { Card, EmptyNote } from './Card';
import { FieldError } from './Field';
import { TransactionRow } from './TransactionRow';
import { Unloaded } from './Unloaded';

interface TransactionsCardProps {
  title: string;
  filter?: { accountId?: string; type?: TransactionType };
  count?: number;
  empty: ComponentProps<typeof EmptyNote>;
  /** How each row differs from the usual one. */
  rowOf?: (transaction: Transaction) => Omit<ComponentProps<typeof TransactionRow>, 'transaction'>;
}

/** The latest transactions, of one kind or of any, with a link to all of them in Activity. */
export function TransactionsCard({
  title,
  filter,
  count = 10,
  empty,
  rowOf,
}: TransactionsCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const online = useOnline();
  const errorText = useErrorText();
  const { data, error, refetch } = useRead('GET /transactions', { query: { ...filter, limit: count } });
  if (!data) return <Unloaded error={error} onRetry={refetch} />;
  const seeAll = <TextLink label={t('common.seeAll')} onPress={() => navigate('Activity', filter)} />;
  return (
    <Card list title={title} action={data.items.length > 0 && seeAll}>
      {online && <FieldError message={errorText(error)} />}
      {data.items.length === 0 && <EmptyNote {...empty} />}
      {data.items.map((transaction) => (
        <TransactionRow
          key={transaction.id}
          transaction={transaction}
          accountId={filter?.accountId}
          {...rowOf?.(transaction)}
        />
      ))}
    </Card>
  );
}
