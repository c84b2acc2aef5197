import type { PlanRun } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyNote } from '../../components/Card';
import { MorePages } from '../../components/MorePages';
import { Row } from '../../components/Row';
import { TransactionRow } from '../../components/TransactionRow';
import { Unloaded } from '../../components/Unloaded';
import { usePages } from '../../hooks/usePages';
import { dateText } from '../../text/dates';
import { dotted } from '../../text/wording';

const MARKS = {
  paid: { icon: 'check', tint: 'positive' },
  told: { icon: 'target', tint: 'positive' },
  skipped: { icon: 'skip-forward' },
  missed: { icon: 'alert-circle', tint: 'warning' },
} as const;

function RunRow({ run: { outcome, reason, date, transaction } }: { run: PlanRun }): ReactNode {
  const { t } = useTranslation();
  const day = dateText(t, date);
  if (transaction) return <TransactionRow badgeCompleted transaction={transaction} subtitle={day} />;
  return (
    <Row
      {...MARKS[outcome]}
      title={t(`plans.outcomes.${outcome}`)}
      subtitle={dotted(day, reason && t(`plans.reasons.${reason}`))}
    />
  );
}

/** What a plan did or could not do, newest first. */
export function PlanRuns({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const pages = usePages('GET /plans/{id}/runs', {}, { id });
  const { items } = pages;
  if (!items) return <Unloaded error={pages.error} onRetry={pages.refetch} />;
  return (
    <>
      <Card list title={t('plans.runs')}>
        {items.length === 0 && <EmptyNote icon="clock" title={t('plans.noRuns')} />}
        {items.map((run) => (
          <RunRow key={run.id} run={run} />
        ))}
      </Card>
      <MorePages pages={pages} />
    </>
  );
}
