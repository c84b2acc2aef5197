import { spanProblem } from '@wallet/core/statementSpan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { DateField } from '../../components/DateField';
import { PickerField } from '../../components/PickerField';
import { useUser } from '../../hooks/resources';
import { calendarDateOf } from '../../text/dates';
import { monthFrom, monthsSince, type Span, spanOfMonth } from './spans';

/** What a landlord usually asks for. */
const USUAL_MONTHS = 3;

/** The choice of a month or of two dates. `span` is undefined while the dates make none. */
export function usePeriod(today: string): { span: Span | undefined; fields: ReactNode } {
  const { t } = useTranslation();
  const months = monthsSince(calendarDateOf(new Date(useUser().createdAt)), today);
  const [mode, setMode] = useState<'month' | 'dates'>('month');
  const [month = monthFrom(today, 0), setMonth] = useState<string>();
  const [typed, setTyped] = useState<Partial<Span>>();
  const dates = { from: `${monthFrom(today, -USUAL_MONTHS)}-01`, to: today, ...typed };
  const isWhole = dates.from !== '' && dates.to !== '';
  const problem = isWhole ? spanProblem(dates) : undefined;
  const monthNames = t('dates.months').split(' ');

  const fields = (
    <Card>
      <Chips
        label={t('statement.period')}
        choices={(['month', 'dates'] as const).map((value) => ({ value, label: t(`statement.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'month' ? (
        <PickerField
          label={t('statement.month')}
          choices={months.map((value) => ({
            value,
            label: `${monthNames[Number(value.slice(5)) - 1]} ${value.slice(0, 4)}`,
          }))}
          value={month}
          onChange={setMonth}
        />
      ) : (
        <>
          <DateField
            label={t('statement.from')}
            value={dates.from}
            max={today}
            onChange={(from) => setTyped({ ...typed, from })}
          />
          <DateField
            label={t('statement.to')}
            value={dates.to}
            max={today}
            error={problem && t(`statement.${problem}`)}
            onChange={(to) => setTyped({ ...typed, to })}
          />
        </>
      )}
    </Card>
  );
  if (mode === 'month') return { span: spanOfMonth(month, today), fields };
  return { span: isWhole && !problem ? dates : undefined, fields };
}
