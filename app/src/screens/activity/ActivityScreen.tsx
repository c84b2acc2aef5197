import type { Transaction } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Card, EmptyNote } from '../../components/Card';
import { MorePages } from '../../components/MorePages';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useOpenRequests } from '../../hooks/resources';
import { usePages } from '../../hooks/usePages';
import { calendarDateOf } from '../../text/dates';
import { space } from '../../theme';
import { RequestList } from '../requests/RequestList';
import type { ScreenProps } from '../routes';
import { DayRow } from './DayRow';
import { type ActivityFilter, Filters } from './Filters';

const dayOf = (transaction?: Transaction): string | undefined =>
  transaction && calendarDateOf(new Date(transaction.createdAt));

function NoTransactions({ filtered, onClear }: { filtered: boolean; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {filtered ? (
        <EmptyNote
          icon="filter"
          title={t('activity.noMatches')}
          action={{ label: t('activity.clearFilters'), onPress: onClear }}
        />
      ) : (
        <EmptyNote icon="inbox" title={t('transaction.none')} hint={t('activity.noneHint')} />
      )}
    </Card>
  );
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ActivityFilter>(route.params ?? {});
  const openRequests = useOpenRequests();
  const pages = usePages('GET /transactions', filter);
  const { items } = pages;

  return (
    <Screen
      refreshable
      list={(scrollProps, header) => (
        <FlatList
          {...scrollProps}
          testID="transactions"
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <DayRow
              transaction={item}
              accountId={filter.accountId}
              firstOfDay={dayOf(items?.[index - 1]) !== dayOf(item)}
              lastOfDay={dayOf(items?.[index + 1]) !== dayOf(item)}
            />
          )}
          onEndReached={pages.loadMore}
          ListHeaderComponent={header}
          ListFooterComponent={items ? <MorePages pages={pages} /> : null}
          ListFooterComponentStyle={styles.footer}
        />
      )}
    >
      <RequestList title={t('requests.open')} requests={openRequests} />
      <Filters filter={filter} onChange={setFilter} />
      {!items && <Unloaded error={pages.error} onRetry={pages.refetch} />}
      {items?.length === 0 && (
        <NoTransactions filtered={Object.values(filter).some(Boolean)} onClear={() => setFilter({})} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: space.md } });
