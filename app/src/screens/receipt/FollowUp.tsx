import { StackActions, useNavigation } from '@react-navigation/native';
import type { SupportCase, Transaction } from '@wallet/core/contract';
import { CASE_ANSWER_BUSINESS_DAYS } from '@wallet/core/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useRead } from '../../hooks/useRead';
import { dateText } from '../../text/dates';
import { ReportSheet } from './ReportSheet';

function CaseRow({ supportCase, first }: { supportCase: SupportCase; first: boolean }): ReactNode {
  const { t } = useTranslation();
  const { status, reference, answerBy, reply } = supportCase;
  if (status === 'closed') {
    const title = t('receipt.report.answered', { reference });
    return <Row first={first} icon="message-circle" tint="link" title={title} subtitle={reply} />;
  }
  return (
    <Row
      first={first}
      icon="alert-circle"
      tint="warning"
      title={t('receipt.report.open')}
      subtitle={t('receipt.report.answerBy', { reference, date: dateText(t, answerBy) })}
    />
  );
}

/** What a receipt leads on to: its cases, the way to open one, and what it belongs with. */
export function FollowUp({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, adjustment, correctsId, planId } = transaction;
  // A case about a collection is opened on its purchase.
  const transactionId = (adjustment === 'collection' && correctsId) || id;
  const cases = useRead('GET /cases', { query: { transactionId } }).data?.items ?? [];
  const [reporting, setReporting] = useState(false);

  return (
    <Card list>
      {cases.map((each, index) => (
        <CaseRow key={each.id} supportCase={each} first={index === 0} />
      ))}
      {!cases.some(({ status }) => status === 'open') && (
        <Row
          chevron
          first={cases.length === 0}
          icon="flag"
          title={t('receipt.report.action')}
          subtitle={t('receipt.report.hint', { days: CASE_ANSWER_BUSINESS_DAYS })}
          onPress={() => setReporting(true)}
        />
      )}
      {planId && (
        <Row
          chevron
          icon="repeat"
          title={t('receipt.related.plan')}
          subtitle={t('receipt.related.planHint')}
          onPress={() => navigation.navigate('Plan', { id: planId }, { pop: true })}
        />
      )}
      {correctsId && (
        <Row
          chevron
          icon="file-text"
          title={t('receipt.related.corrected')}
          onPress={() => navigation.dispatch(StackActions.push('Receipt', { id: correctsId }))}
        />
      )}
      <ReportSheet open={reporting} transaction={transaction} onClose={() => setReporting(false)} />
    </Card>
  );
}
