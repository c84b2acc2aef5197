import { useNavigation } from '@react-navigation/native';
import type { Statement, StatementLine } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Lines } from '../../components/Lines';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { sharePdf } from '../../device/sharePdf';
import { useAccounts, useConfig, useUser, useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { useSubmit } from '../../hooks/useSubmit';
import { useLanguage } from '../../state/language';
import { calendarDateOf, dateText } from '../../text/dates';
import { dotted } from '../../text/wording';
import { space } from '../../theme';
import { fileName, incomeHtml, statementHtml } from './statementHtml';
import { balancesOf, describeLine, signed, spanText, totalsOf, wageLines } from './statementText';
import { usePeriod } from './usePeriod';

function LineRow({
  line,
  currency,
  first,
}: {
  line: StatementLine;
  currency: string;
  first: boolean;
}): ReactNode {
  const wording = useWording();
  const { t, money, amount } = wording;
  const { navigate } = useNavigation();
  const { title, kind } = describeLine(wording, line);
  return (
    <Row
      first={first}
      title={title}
      subtitle={dotted(kind, dateText(t, line.date))}
      amount={signed((minor) => money(minor, currency), line.amountMinor)}
      amountTone={line.amountMinor < 0 ? 'negative' : 'positive'}
      remark={{ text: `${t('statement.balance')} ${amount(line.balanceMinor, currency)}` }}
      onPress={() => navigate('Receipt', { id: line.transactionId })}
    />
  );
}

function Summary({
  statement,
  onShareIncome,
}: {
  statement: Statement;
  onShareIncome: () => void;
}): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const hasWages = wageLines(statement).length > 0;
  return (
    <Card title={spanText(wording, statement)}>
      <Lines lines={totalsOf(wording, statement)} />
      <Row
        icon="briefcase"
        tint="positive"
        title={t('statement.income.share')}
        subtitle={t(hasWages ? 'statement.income.hint' : 'statement.income.none')}
        chevron={hasWages}
        onPress={hasWages ? onShareIncome : undefined}
      />
    </Card>
  );
}

export function StatementScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  // By the server's clock, since a phone's may be wrong.
  const asOf = useAccounts().data?.asOf;
  const today = calendarDateOf(asOf ? new Date(asOf) : new Date());
  const letterhead = {
    user: useUser(),
    operator: useConfig().operator,
    language: useLanguage(),
    wording,
    today,
  };
  const { span, fields } = usePeriod(today);
  const read = useRead(
    'GET /statement',
    { query: span ?? { from: '', to: '' } },
    { enabled: span !== undefined },
  );
  const statement = read.data;

  const share = useSubmit(async (kind: 'statement' | 'income') => {
    if (!statement) return;
    const [htmlOf, title] =
      kind === 'income' ? [incomeHtml, t('statement.income.title')] : [statementHtml, t('statement.title')];
    await sharePdf(htmlOf({ ...letterhead, statement }), fileName(title, statement));
  });
  const sections = (statement?.accounts ?? []).map((account) => ({
    key: account.accountId,
    account,
    data: account.lines,
  }));

  return (
    <Screen
      footer={
        <>
          <FieldError message={share.error ? t('statement.notShared') : undefined} />
          <Button
            label={t('statement.share')}
            busy={share.busy}
            disabled={!statement}
            onPress={() => share.run('statement')}
          />
        </>
      }
      list={(scrollProps, header) => (
        <SectionList
          {...scrollProps}
          ListHeaderComponent={header}
          sections={sections}
          stickySectionHeadersEnabled={false}
          keyExtractor={(_line, place) => String(place)}
          renderSectionHeader={({ section: { account } }) => (
            <Card title={wording.accountName(account)} style={styles.account}>
              <Lines lines={balancesOf(wording, account)} />
            </Card>
          )}
          renderItem={({ item, index, section }) => (
            <View style={styles.line}>
              <LineRow line={item} currency={section.account.currency} first={index === 0} />
            </View>
          )}
        />
      )}
    >
      {fields}
      {statement && <Summary statement={statement} onShareIncome={() => share.run('income')} />}
      {span && !statement && <Unloaded error={read.error} onRetry={read.refetch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: space.md },
  line: { paddingHorizontal: space.card },
});
