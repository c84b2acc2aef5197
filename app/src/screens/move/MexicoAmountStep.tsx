import type { XBorderRecipient } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { phoneText } from '@wallet/core/phoneText';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { Available } from '../../components/Available';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Disclosure } from '../../components/Disclosure';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { WalletStatusNotice } from '../../components/WalletStatusNotice';
import { useWording } from '../../hooks/resources';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { shortfallText } from '../../text/errorText';
import { space } from '../../theme';
import { ConfirmQuoteButton } from '../convert/ConfirmQuoteButton';
import { type MexicoForm, PESOS } from './useMexicoForm';
import { usePartnerName } from './usePartnerName';
import { usePaidInMexico } from './usePeoplePaid';

interface MexicoAmountStepProps {
  recipient: XBorderRecipient;
  form: MexicoForm;
  onChangeRecipient: () => void;
  onSent: (transactionId: string) => void;
}

export function MexicoAmountStep({
  recipient,
  form,
  onChangeRecipient,
  onSent,
}: MexicoAmountStepProps): ReactNode {
  const wording = useWording();
  const { t, amount, money } = wording;
  const partner = usePartnerName();
  const { from, figure, typedIn } = form;
  const paidIn = from?.currency ?? USD.code;
  const { amountMinor, problem } = useTypedAmount(figure.textIn(typedIn), typedIn);
  const live = useLiveQuote(
    'POST /xborder/quote',
    amountMinor && from
      ? { recipientId: recipient.id, accountId: from.accountId, amountMinor, currency: typedIn }
      : undefined,
  );
  const { quote } = live;
  const action = useMoneyAction('POST /xborder/send', { quote: live, onDone: ({ id }) => onSent(id) });
  const { locked } = action;
  const totalMinor = quote && quote.debitMinor + quote.feeMinor;
  const shortfall = locked ? undefined : shortfallText(wording, totalMinor, from?.balanceMinor, paidIn);
  const formerOwner = usePaidInMexico().find(
    ({ id, phone }) => phone === recipient.phone && id !== recipient.id,
  );

  function choose(value: string): void {
    // What they get stays as it is on screen, since pesos are not paid with a figure in dollars.
    if (quote && typedIn !== PESOS && value !== USD.code) figure.fill(PESOS, quote.creditMinor);
    form.choose(value);
  }

  function amountField(currency: MexicoForm['typedIn'], quotedMinor: number | undefined): ReactNode {
    const isTyped = currency === typedIn;
    const quoted = quotedMinor === undefined ? '' : amount(quotedMinor, currency);
    return (
      <Field label={t(`move.mexico.${currency}`)}>
        <AmountField
          label={t(`move.mexico.${currency}`)}
          currency={currency}
          error={(isTyped && problem) || (currency === paidIn ? shortfall : undefined)}
          pending={amountMinor !== undefined}
          disabled={locked}
          value={isTyped ? figure.textIn(currency) : quoted}
          onChangeText={(text) => figure.type(currency, text)}
        />
        {currency === paidIn && <Available minor={from?.balanceMinor} currency={paidIn} />}
      </Field>
    );
  }

  return (
    <Screen
      footer={
        <>
          {/* On a small phone the disclosure is out of view. */}
          {quote && (
            <AppText variant="meta" style={styles.total}>
              {t('move.mexico.total', {
                total: money(quote.debitMinor + quote.feeMinor, quote.from),
                fee: money(quote.feeMinor, quote.from),
              })}
            </AppText>
          )}
          <ConfirmQuoteButton action={action} live={live} disabled={shortfall !== undefined} />
        </>
      }
    >
      <WalletStatusNotice />
      <Card list>
        <Row
          first
          initialsOf={recipient.maskedName}
          title={recipient.maskedName}
          flag="MX"
          subtitle={phoneText(recipient.phone)}
        >
          <TextLink label={t('move.change')} disabled={locked} onPress={onChangeRecipient} />
        </Row>
      </Card>
      {formerOwner && (
        <Notice
          title={t('move.mexico.newOwner')}
          detail={t('move.mexico.newOwnerDetail', { name: formerOwner.maskedName })}
        />
      )}
      <Card>
        {form.choices.length > 1 && (
          <View style={styles.line}>
            <AppText variant="label">{t('move.mexico.payFrom')}</AppText>
            <Chips
              alignEnd
              label={t('move.mexico.payFrom')}
              choices={form.choices}
              value={from?.value}
              onChange={choose}
              disabled={locked}
            />
          </View>
        )}
        {paidIn === USD.code && amountField('USD', quote?.debitMinor)}
        {amountField(PESOS, quote?.creditMinor)}
      </Card>
      {live.status === 'idle' && <AppText tone="muted">{t('move.mexico.enterAmount')}</AppText>}
      {(quote || live.status === 'loading') && (
        <>
          <Disclosure quote={quote} />
          <AppText variant="meta" tone="muted">
            {t('move.mexico.arrives', { partner })}
          </AppText>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  total: { marginBottom: -space.sm },
});
