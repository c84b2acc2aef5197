import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TransactionRow } from '../../components/TransactionRow';
import { useOnline } from '../../state/connectivity';
import { useWallet } from '../../state/SessionProvider';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useWallet();
  const online = useOnline();
  const list = useInfiniteQuery({
    queryKey: ['GET /transactions', 'paged'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }) =>
      api.call('GET /transactions', { query: { cursor: pageParam } }, signal),
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const transactions = list.data?.pages.flatMap(({ items }) => items);

  return (
    <Screen refreshable>
      {online && <ErrorNotice error={list.error} onRetry={() => list.refetch()} />}
      <Card list title={t('home.latest')}>
        {!transactions && <SkeletonRows />}
        {transactions?.length === 0 && (
          <EmptyNote icon="inbox" title={t('transaction.none')} hint={t('home.noneHint')} />
        )}
        {transactions?.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
      </Card>
      {list.hasNextPage && (
        <Button
          variant="secondary"
          label={t('activity.older')}
          busy={list.isFetchingNextPage}
          disabled={!online}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
