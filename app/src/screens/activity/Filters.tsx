import type { TransactionStatus, TransactionType } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, type Choice } from '../../components/Chips';
import { useAccounts, useWording } from '../../hooks/resources';
import { space } from '../../theme';

export interface ActivityFilter {
  accountId?: string;
  type?: TransactionType;
  status?: TransactionStatus;
}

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
const STATUSES: TransactionStatus[] = ['pending', 'completed', 'failed', 'reversed'];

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
    <View style={styles.rows}>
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
        choices={STATUSES.map((value) => ({ value, label: t(`transaction.status.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </View>
  );
}

// The chips run off the screen's edge, which shows that they scroll.
const styles = StyleSheet.create({ rows: { marginRight: -space.gutter } });
