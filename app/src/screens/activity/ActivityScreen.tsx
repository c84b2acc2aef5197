import type { Transaction } from '@wallet/core/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { TextLink } from '../../components/Button';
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
import { type ActivityFilter, countOf, queryOf } from './activityFilter';
import { DayRow } from './DayRow';
import { Filters } from './Filters';
import { SearchBar } from './SearchBar';

const TYPING_PAUSE_MS = 300;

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
          hint={t('activity.searchHint')}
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
  const [filtersOpen, setFiltersOpen] = useState(false);
  const [text, setText] = useState('');
  const [words, setWords] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setWords(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);
  const pages = usePages('GET /transactions', queryOf(filter, words), { kept: !words && !filter.period });
  const filterCount = countOf(filter);
  const narrowed = filterCount > 0 || words !== '';
  function clear(): void {
    setFilter({});
    setText('');
  }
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
      <SearchBar
        text={text}
        onText={setText}
        filterCount={filterCount}
        filtersOpen={filtersOpen}
        onToggleFilters={() => setFiltersOpen(!filtersOpen)}
      />
      {filtersOpen && <Filters filter={filter} onChange={setFilter} />}
      <RequestList folded title={t('requests.open')} requests={narrowed ? [] : openRequests} />
      {filterCount > 0 && Boolean(items?.length) && (
        <TextLink inline label={t('activity.clearFilters')} onPress={clear} />
      )}
      {!items && <Unloaded error={pages.error} onRetry={pages.refetch} />}
      {items?.length === 0 && <NoTransactions filtered={narrowed} onClear={clear} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: space.md } });
