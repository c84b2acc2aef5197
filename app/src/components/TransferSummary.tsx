import type { ReactNode } from 'react';
import { useWording } from '../hooks/resources';
import { Card } from './Card';
import { Lines } from './Lines';

interface TransferSummaryProps {
  amountMinor: number;
  currency: string;
  note?: string;
}

/** What passes between two users. It never has a fee. */
export function TransferSummary({ amountMinor, currency, note }: TransferSummaryProps): ReactNode {
  const { t, money } = useWording();
  const amount = money(amountMinor, currency);
  return (
    <Card>
      <Lines
        lines={[
          ...(note ? [{ label: t('common.note'), value: note }] : []),
          { label: t('common.amount'), value: amount },
          { label: t('common.fee'), value: money(0, currency) },
          { label: t('common.total'), value: amount, strong: true },
        ]}
      />
    </Card>
  );
}
