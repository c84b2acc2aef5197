import { USD } from '@wallet/core/money';
import { rateFromText, SPREAD_PERCENT } from '@wallet/core/rates';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Lines } from '../../components/Lines';
import { useWording } from '../../hooks/resources';
import { useRate } from '../../hooks/useRate';
import { useRead } from '../../hooks/useRead';
import type { Detail } from '../../text/wording';
import { boughtAt } from './estimates';
import type { Pocket } from './pockets';

/** Enough rows to find a wage behind a few that were taken back. */
const WAGES_READ = 5;

interface PaydayEstimateProps {
  to: Pocket;
  amountMinor: number | undefined;
  percent: number | undefined;
}

/** What the plan would have made of the user's last pay, at today's rate. */
export function PaydayEstimate({ to, amountMinor, percent }: PaydayEstimateProps): ReactNode {
  const wording = useWording();
  const { t, money } = wording;
  const { rate } = useRate(USD.code, to.currency);
  const wages = useRead('GET /transactions', { query: { type: 'payroll', limit: WAGES_READ } }).data?.items;
  const wageMinor = wages?.find(({ adjustment }) => !adjustment)?.amountMinor;
  const takenMinor =
    percent && wageMinor ? Number((BigInt(wageMinor) * BigInt(percent)) / 100n) : amountMinor;
  const boughtMinor = boughtAt(
    wording,
    { from: USD.code, to: to.currency },
    takenMinor,
    rate && rateFromText(rate.clientRate),
  );
  const fits = !takenMinor || !wageMinor || takenMinor <= wageMinor;

  const lines: Detail[] = [];
  if (wageMinor) lines.push({ label: t('convert.payday.lastPay'), value: money(wageMinor, USD.code) });
  if (takenMinor)
    lines.push({
      label: t('convert.payday.takes'),
      value: money(takenMinor, USD.code),
      strong: !boughtMinor,
    });
  if (boughtMinor)
    lines.push({ label: t('convert.review.about'), value: money(boughtMinor, to.currency), strong: true });

  return (
    <Card>
      {lines.length > 0 && <Lines lines={lines} />}
      {!fits && (
        <AppText variant="meta" tone="warning">
          {t('convert.payday.tooMuch')}
        </AppText>
      )}
      <AppText variant="meta" tone="muted">
        {t(to.currency === USD.code ? 'convert.payday.moves' : 'convert.payday.converts', {
          percent: SPREAD_PERCENT,
        })}
      </AppText>
    </Card>
  );
}
