import { USD } from '@wallet/core/money';
import { type ReactNode, useState } from 'react';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { Available } from '../../components/Available';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Disclosure } from '../../components/Disclosure';
import { Field } from '../../components/Field';
import { ConfirmQuoteButton } from '../../components/MoneyButton';
import { QuoteCountdown } from '../../components/QuoteParts';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useBalanceMinor, useWording } from '../../hooks/resources';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { shortfallText } from '../../text/errorText';
import type { MexicoRecipient } from './MexicoRecipientStep';

const SIDES = ['USD', 'MXN'] as const;

interface MexicoAmountStepProps {
  recipient: MexicoRecipient;
  onChangeRecipient: () => void;
  onSent: (transactionId: string) => void;
}

export function MexicoAmountStep({ recipient, onChangeRecipient, onSent }: MexicoAmountStepProps): ReactNode {
  const wording = useWording();
  const { t, money } = wording;
  const [text, setText] = useState('');
  const [currency, setCurrency] = useState<(typeof SIDES)[number]>('USD');
  const { amountMinor, problem } = useTypedAmount(text, currency);
  const balanceMinor = useBalanceMinor(USD.code);
  const live = useLiveQuote(
    'POST /xborder/quote',
    amountMinor ? { recipientId: recipient.id, amountMinor, currency } : undefined,
  );
  const action = useMoneyAction('POST /xborder/send', { quote: live, onDone: ({ id }) => onSent(id) });
  const { locked } = action;
  const totalMinor = live.quote && live.quote.debitMinor + live.quote.feeMinor;
  const shortfall = locked ? undefined : shortfallText(wording, totalMinor, balanceMinor, USD.code);
  const priced = ['loading', 'live', 'expired'].includes(live.status);

  return (
    <Screen footer={<ConfirmQuoteButton action={action} live={live} disabled={shortfall !== undefined} />}>
      <Card list>
        <Row first icon="user" title={recipient.maskedName} subtitle={recipient.phone}>
          <TextLink label={t('move.mexico.change')} disabled={locked} onPress={onChangeRecipient} />
        </Row>
      </Card>
      <Card>
        <Field label={t('common.amount')}>
          <Chips
            label={t('move.mexico.amountIn')}
            choices={SIDES.map((value) => ({ value, label: t(`move.mexico.${value}`) }))}
            value={currency}
            onChange={(side) => {
              setCurrency(side);
              action.clearError();
            }}
            disabled={locked}
          />
          <AmountField
            autoFocus
            label={t('common.amount')}
            currency={currency}
            error={problem ?? shortfall}
            disabled={locked}
            value={text}
            onChangeText={(typed) => {
              setText(typed);
              action.clearError();
            }}
          />
          {/* On a small phone the disclosure's last line is out of view. */}
          {live.quote && currency === 'USD' && (
            <AppText variant="label">
              {t('move.mexico.theyGet', { amount: money(live.quote.creditMinor, live.quote.to) })}
            </AppText>
          )}
          <Available minor={balanceMinor} currency={USD.code} />
        </Field>
      </Card>
      {live.status === 'idle' && <AppText tone="muted">{t('move.mexico.enterAmount')}</AppText>}
      {priced && (
        <>
          <Disclosure quote={live.quote} />
          <QuoteCountdown live={live} locked={locked}>
            <AppText variant="meta" tone="muted">
              {t('move.mexico.arrives')}
            </AppText>
          </QuoteCountdown>
        </>
      )}
    </Screen>
  );
}
