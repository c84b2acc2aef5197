import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawnSecond } from '../../components/DrawnSecond';
import { IconDisc } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Tappable } from '../../components/Tappable';
import { Unloaded } from '../../components/Unloaded';
import { useAccounts, useWording } from '../../hooks/resources';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useRate } from '../../hooks/useRate';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { shortfallText } from '../../text/errorText';
import type { ScreenProps } from '../routes';
import { ConfirmQuoteButton } from './ConfirmQuoteButton';
import { PocketCard } from './PocketCard';
import { destinationOf } from './pockets';
import { QuoteCard } from './QuoteCard';
import { RateAtRest } from './RateAtRest';
import { RateOptions } from './RateOptions';
import { type ConversionForm, useConversionForm } from './useConversionForm';

function Converter({
  form,
  onConverted,
}: {
  form: ConversionForm;
  onConverted: (id: string) => void;
}): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { from, to, typed } = form;
  const { amountMinor, problem } = useTypedAmount(typed.text, form[typed.side].currency);
  const live = useLiveQuote(
    'POST /fx/quote',
    amountMinor
      ? { fromAccountId: from.accountId, ...destinationOf(to), amountMinor, side: typed.side }
      : undefined,
  );
  const now = useRate(from.currency, to.currency);
  const action = useMoneyAction('POST /fx/confirm', { quote: live, onDone: ({ id }) => onConverted(id) });
  const { locked } = action;

  const pending = amountMinor !== undefined;
  const debitMinor = typed.side === 'from' ? amountMinor : live.quote?.debitMinor;
  const shortfall = locked ? undefined : shortfallText(wording, debitMinor, from.balanceMinor, from.currency);

  return (
    <Screen
      footer={
        <>
          {live.status === 'idle' && <RateAtRest from={from.currency} now={now} />}
          <ConfirmQuoteButton action={action} live={live} disabled={shortfall !== undefined} />
        </>
      }
    >
      <View>
        <PocketCard
          form={form}
          side="from"
          amountMinor={debitMinor}
          error={(typed.side === 'from' && problem) || shortfall}
          pending={pending}
          locked={locked}
        />
        <Tappable label={t('convert.swap')} disabled={locked} onPress={form.swap} style={styles.swap}>
          <IconDisc name="repeat" size={34} />
        </Tappable>
        <PocketCard
          form={form}
          side="to"
          amountMinor={live.quote?.creditMinor}
          error={typed.side === 'to' ? problem : undefined}
          pending={pending}
          locked={locked}
        />
      </View>
      {form.swapRefused && (
        <Notice tone="link" icon="info" title={t('convert.nothingToSwap', { currency: to.currency })} />
      )}
      <QuoteCard live={live} rate={now.rate} />
      <DrawnSecond>
        <RateOptions
          form={form}
          rate={live.status === 'ratesDown' ? undefined : now.rate}
          quote={live.status === 'live' ? live.quote : undefined}
          debitMinor={debitMinor}
          disabled={locked}
        />
      </DrawnSecond>
    </Screen>
  );
}

export function ConvertScreen({ navigation }: ScreenProps<'Convert'>): ReactNode {
  const { error, refetch } = useAccounts();
  const form = useConversionForm();
  if (form) return <Converter form={form} onConverted={(id) => navigation.replace('Receipt', { id })} />;
  return (
    <Screen>
      <Unloaded error={error} onRetry={refetch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It straddles the gap between the two cards. The arrows are turned to point from one to the other.
  swap: {
    alignSelf: 'center',
    alignItems: 'center',
    marginVertical: -16,
    zIndex: 1,
    transform: [{ rotate: '90deg' }],
  },
});
