import type { Terms } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Lines } from '../../components/Lines';
import { useWording } from '../../hooks/resources';

export function FeesAndLimits({ terms }: { terms: Terms }): ReactNode {
  const { t, money } = useWording();
  const usd = (amountMinor: number): string => money(amountMinor, USD.code);
  const days = (number: number): string => t('help.limits.days', { number });
  const percent = terms.spreadPercent;
  const withNoFee = ['wages', 'card', 'transfers', 'bills'] as const;

  return (
    <>
      <Card title={t('help.fees.title')}>
        <Lines
          lines={[
            { label: t('help.fees.exchange'), value: t('help.fees.spread', { percent }), strong: true },
            { label: t('help.fees.mexico'), value: usd(terms.xborderFeeMinor), strong: true },
            ...withNoFee.map((name) => ({ label: t(`help.fees.${name}`), value: t('help.fees.none') })),
          ]}
        />
        <AppText variant="meta" tone="muted">
          {t('help.fees.spreadHint', { percent })}
        </AppText>
      </Card>
      <Card title={t('help.limits.title')}>
        <Lines
          lines={[
            { label: t('help.limits.transfers'), value: usd(terms.dailyCapMinor.p2p) },
            { label: t('help.limits.mexico'), value: usd(terms.dailyCapMinor.xborder) },
            { label: t('help.limits.least'), value: usd(terms.minimumSendMinor) },
            {
              label: t('help.limits.quote'),
              value: t('help.limits.seconds', { number: terms.quoteSeconds }),
            },
            { label: t('help.limits.request'), value: days(terms.requestDays) },
            { label: t('help.limits.hold'), value: days(terms.cardHoldDays) },
            { label: t('help.limits.cards'), value: String(terms.newCardsIn30Days) },
            { label: t('help.limits.subAccounts'), value: String(terms.subAccounts) },
            { label: t('help.limits.payees'), value: String(terms.payees) },
            { label: t('help.limits.plans'), value: String(terms.plans) },
            { label: t('help.limits.requests'), value: String(terms.openRequests) },
            { label: t('help.limits.cases'), value: String(terms.openCases) },
            { label: t('help.limits.report'), value: days(terms.caseWindowDays) },
            {
              label: t('help.limits.answer'),
              value: t('help.limits.businessDays', { number: terms.caseAnswerBusinessDays }),
            },
          ]}
        />
        <AppText variant="meta" tone="muted">
          {t('help.limits.hint')}
        </AppText>
      </Card>
    </>
  );
}
