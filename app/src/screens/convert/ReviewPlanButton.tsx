import { StackActions, useNavigation } from '@react-navigation/native';
import type { NewPlan, PlanPreview } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { hasCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WriteSheet } from '../../components/ConfirmSheets';
import { Lines } from '../../components/Lines';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useWording } from '../../hooks/resources';
import type { usePlanPreview } from '../../hooks/usePlanPreview';
import { useWrite } from '../../hooks/useWrite';
import { dateText } from '../../text/dates';
import { type Detail, rateLine, type Wording } from '../../text/wording';

interface ReviewPlanButtonProps {
  label: string;
  /** The plan in a few words, to head the sheet. */
  title: string;
  /** Undefined until the form is complete. */
  terms: NewPlan | undefined;
  outlook: ReturnType<typeof usePlanPreview>;
  /** The plan to change, if it is not a new one. */
  planId: string | undefined;
}

/** What the sheet shows and saves. It is fixed on opening, so the two always agree. */
interface Review {
  terms: NewPlan;
  preview: PlanPreview;
}

function reviewLines({ t, money }: Wording, { terms, preview: { estimate, endsOn } }: Review): Detail[] {
  const ends = endsOn ? [{ label: t('convert.target.ends'), value: dateText(t, endsOn) }] : [];
  if (!estimate) return ends;
  const { debit, credit, clientRate } = estimate;
  const gets = money(credit.amountMinor, credit.currency);
  if (!clientRate) return [{ label: t('convert.review.setAside'), value: gets, strong: true }];
  const atTarget = terms.kind === 'targetRate';
  return [
    { label: t('convert.review.youPay'), value: money(debit.amountMinor, debit.currency) },
    {
      label: t(atTarget ? 'convert.chart.target' : 'convert.review.todaysRate'),
      value: rateLine(debit.currency, credit.currency, clientRate),
    },
    { label: t(atTarget ? 'convert.target.atLeast' : 'convert.review.about'), value: gets, strong: true },
    ...ends,
  ];
}

function ReviewBody({ review }: { review: Review }): ReactNode {
  const wording = useWording();
  const lines = reviewLines(wording, review);
  return (
    <>
      {review.preview.paysAtOnce && <Notice icon="clock" title={wording.t('convert.review.atOnce')} />}
      {lines.length > 0 && (
        <Card>
          <Lines lines={lines} />
        </Card>
      )}
      {review.preview.terms.map((paragraph) => (
        <AppText key={paragraph} variant="meta" tone="muted">
          {paragraph}
        </AppText>
      ))}
    </>
  );
}

/** The main action of a target or a payday plan: it shows the server's terms, and then saves the plan. */
export function ReviewPlanButton({ label, title, terms, outlook, planId }: ReviewPlanButtonProps): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { preview, error, retry } = outlook;
  const [review, setReview] = useState<Review>();
  const create = useWrite(
    'POST /plans',
    ({ id }) => navigation.isFocused() && navigation.dispatch(StackActions.replace('Plan', { id })),
  );
  const change = useWrite('PATCH /plans/{id}', () => navigation.isFocused() && navigation.goBack());
  const save = (body: NewPlan): void =>
    planId ? change.run({ params: { id: planId }, body }) : create.run({ body });

  function open(): void {
    Keyboard.dismiss();
    if (terms && preview) setReview({ terms, preview });
  }

  return (
    <>
      <ErrorNotice error={error} onRetry={hasCode(error, 'LIMIT', 'VALIDATION') ? undefined : retry} />
      <Button label={label} disabled={!terms || !preview} onPress={open} />
      {review && (
        <WriteSheet
          open
          title={title}
          onClose={() => setReview(undefined)}
          write={planId ? change : create}
          confirm={{
            label: t(planId ? 'common.save' : 'convert.review.start'),
            onPress: () => save(review.terms),
          }}
        >
          <ReviewBody review={review} />
        </WriteSheet>
      )}
    </>
  );
}
