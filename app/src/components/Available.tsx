import type { ReactNode } from 'react';
import { useWording } from '../hooks/resources';
import { AppText } from './AppText';

/** What an account holds, under the amount that will be taken from it. */
export function Available({ minor, currency }: { minor: number | undefined; currency: string }): ReactNode {
  const { t, money } = useWording();
  if (minor === undefined) return null;
  return (
    <AppText variant="meta" tone="muted">
      {t('common.available', { amount: money(minor, currency) })}
    </AppText>
  );
}
