import type { Payee, Standing } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/Button';
import { Lines } from '../../components/Lines';
import { useWording } from '../../hooks/resources';
import { asOfText, dateText } from '../../text/dates';
import { deadlineRemark, figuresOf } from '../../text/standing';
import type { Detail, Wording } from '../../text/wording';
import { space, type Tone } from '../../theme';
import type { LiveStanding } from './useStanding';
import { PayeeCard } from './WithPayee';

/** From the bill down to what is left, so that the sum can be followed. */
function standingLines(standing: Standing, currency: string, { t, money }: Wording): Detail[] {
  const { onItsWayMinor, cancellingMinor, paidMinor } = standing;
  const { due, leftMinor } = figuresOf(standing);
  const less = (label: string, minor: number): Detail[] =>
    minor > 0 ? [{ label, value: `${due ? '−' : ''}${money(minor, currency)}`, tone: 'link' }] : [];
  const pending = [
    ...less(t('bills.states.onItsWay'), onItsWayMinor),
    ...less(t('bills.states.cancelling'), cancellingMinor),
  ];
  if (!due || leftMinor === null) return pending;

  const bill = due.dueDate
    ? t('bills.lines.billDue', { date: dateText(t, due.dueDate) })
    : t('bills.lines.bill');
  const unshownMinor = Math.min(paidMinor, due.amountMinor - onItsWayMinor - cancellingMinor - leftMinor);
  return [
    ...(due.amountMinor > 0 ? [{ label: bill, value: money(due.amountMinor, currency) }] : []),
    ...less(t('bills.lines.paid'), unshownMinor),
    ...pending,
    {
      label: t('bills.lines.left'),
      value: leftMinor > 0 ? money(leftMinor, currency) : t('bills.lines.nothing'),
      strong: true,
    },
  ];
}

function noteOf(
  { biller }: Payee,
  { standing, looking, failed }: LiveStanding,
  { t, money }: Wording,
): { text: string; tone: Tone } | undefined {
  const { state, lookup, planned, lastPaid, lookedUpAt, lastKnown } = standing;
  if (looking && (failed || lookup !== 'known')) return { text: t('bills.lookup.looking'), tone: 'muted' };
  if (failed) {
    const figuresAt = lookup === 'known' ? lookedUpAt : lastKnown?.at;
    const text = figuresAt
      ? t('bills.lookup.failedSince', { asOf: asOfText(t, figuresAt) })
      : t('bills.lookup.failed');
    return { text, tone: 'warning' };
  }
  if (planned) {
    const blanks = { amount: money(planned.amountMinor, biller.currency), date: dateText(t, planned.date) };
    if (state !== 'overdue' && state !== 'dueSoon')
      return { text: t(`bills.willPay.${planned.kind}`, blanks), tone: 'link' };
  }
  if (lookup === 'unknown')
    return { text: t('bills.lookup.unknown', { biller: biller.name }), tone: 'muted' };
  if (state === 'stillShown')
    return { text: t('bills.stillShown', { biller: biller.name }), tone: 'warning' };
  if (state === 'paid' && lastPaid)
    return { text: t('bills.states.paid', { date: dateText(t, lastPaid.at) }), tone: 'positive' };
  return state === 'overdue' || state === 'dueSoon' ? deadlineRemark(t, standing) : undefined;
}

/** Whose bill it is and what is left of it. */
export function StandingCard({ payee, live }: { payee: Payee; live: LiveStanding }): ReactNode {
  const wording = useWording();
  const lines = standingLines(live.standing, payee.biller.currency, wording);
  const note = noteOf(payee, live, wording);
  return (
    <PayeeCard payee={payee}>
      <View style={styles.figures}>
        {lines.length > 0 && <Lines lines={lines} />}
        {note && (
          <View aria-live="polite" style={styles.note}>
            <AppText variant="meta" tone={note.tone} style={styles.words}>
              {note.text}
            </AppText>
            {live.failed && (
              <TextLink
                inline
                label={wording.t('common.tryAgain')}
                disabled={live.looking}
                onPress={live.retry}
              />
            )}
          </View>
        )}
      </View>
    </PayeeCard>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 6, paddingBottom: 10 },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
