import type { TransactionType } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, type Choice } from '../../components/Chips';
import { DateField } from '../../components/DateField';
import { FadeIn } from '../../device/FadeIn';
import { useAccounts, useWording } from '../../hooks/resources';
import { space } from '../../theme';
import { type ActivityFilter, PERIODS } from './activityFilter';

const TYPES: TransactionType[] = [
  'payroll',
  'card',
  'bill',
  'fx',
  'p2p_out',
  'p2p_in',
  'xborder',
  'internal',
];
const STATUSES = ['pending', 'completed', 'failed', 'reversed', 'refunded'] as const;

interface FilterRowProps<Value> {
  label: string;
  allLabel: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterRow<Value extends string>({
  label,
  allLabel,
  choices,
  value,
  onChange,
}: FilterRowProps<Value>): ReactNode {
  return (
    <Chips<Value | ''>
      label={label}
      choices={[{ value: '', label: allLabel }, ...choices]}
      value={value ?? ''}
      onChange={(chosen) => onChange(chosen || undefined)}
    />
  );
}

export function Filters({
  filter,
  onChange,
}: {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}): ReactNode {
  const { t, accountName } = useWording();
  const accounts = useAccounts().data?.items ?? [];
  return (
    <FadeIn style={styles.rows}>
      <FilterRow
        label={t('activity.account')}
        allLabel={t('activity.allAccounts')}
        choices={accounts.map((account) => ({ value: account.id, label: accountName(account) }))}
        value={filter.accountId}
        onChange={(accountId) => onChange({ ...filter, accountId })}
      />
      <FilterRow
        label={t('activity.type')}
        allLabel={t('activity.allTypes')}
        choices={TYPES.map((value) => ({ value, label: t(`transaction.type.${value}`) }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <FilterRow
        label={t('activity.status')}
        allLabel={t('activity.allStatuses')}
        choices={STATUSES.map((value) => ({
          value,
          label: t(value === 'refunded' ? 'transaction.refunded' : `transaction.status.${value}`),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterRow
        label={t('activity.dates')}
        allLabel={t('activity.anyDate')}
        choices={PERIODS.map((value) => ({ value, label: t(`activity.periods.${value}`) }))}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      {filter.period === 'chosen' && (
        <View style={styles.dates}>
          <DateField
            label={t('activity.from')}
            value={filter.from ?? ''}
            max={filter.to || undefined}
            onChange={(from) => onChange({ ...filter, from })}
          />
          <DateField
            label={t('activity.to')}
            value={filter.to ?? ''}
            min={filter.from || undefined}
            onChange={(to) => onChange({ ...filter, to })}
          />
        </View>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  // The chips run off the screen's edge, which shows that they scroll.
  rows: { marginRight: -space.gutter },
  dates: { gap: space.sm, marginTop: space.sm, marginRight: space.gutter },
});
