import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../components/Icon';
import { ConfirmQuoteButton } from '../../components/MoneyButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Tappable } from '../../components/Tappable';
import { Unloaded } from '../../components/Unloaded';
import { useAccounts, useWording } from '../../hooks/resources';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { shortfallText } from '../../text/errorText';
import type { ScreenProps } from '../routes';
import { PocketCard } from './PocketCard';
import { QuoteCard } from './QuoteCard';
import { RateChart } from './RateChart';
import { type ConversionForm, useConversionForm } from './useConversionForm';
import { useConversionQuote } from './useConversionQuote';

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
  const { live, sample } = useConversionQuote(form, amountMinor);
  const action = useMoneyAction('POST /fx/confirm', { quote: live, onDone: ({ id }) => onConverted(id) });
  const { locked } = action;

  const shown = amountMinor ? live : sample;
  const pending = amountMinor !== undefined;
  const debitMinor = typed.side === 'from' ? amountMinor : live.quote?.debitMinor;
  const shortfall = locked ? undefined : shortfallText(wording, debitMinor, from.balanceMinor, from.currency);

  return (
    <Screen
      footer={
        <ConfirmQuoteButton action={action} live={live} shown={shown} disabled={shortfall !== undefined} />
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
      <QuoteCard live={shown} ratesOnly={shown === sample} locked={locked} />
      {shown.status !== 'ratesDown' && shown.status !== 'offline' && (
        <RateChart from={from.currency} to={to.currency} />
      )}
    </Screen>
  );
}

export function ConvertScreen({ navigation }: ScreenProps<'Convert'>): ReactNode {
  const { data, error, refetch } = useAccounts();
  const form = useConversionForm(data?.items ?? []);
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
