import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { useWording } from '../../hooks/resources';
import { dotted } from '../../text/wording';
import { space } from '../../theme';
import type { ConversionForm, Side } from './useConversionForm';

interface PocketCardProps {
  form: ConversionForm;
  side: Side;
  /** What would leave or reach this pocket, once it is known. */
  amountMinor: number | undefined;
  error: string | undefined;
  pending: boolean;
  locked: boolean;
}

/** One side of the conversion: its account, its amount, and its balance before and after. */
export function PocketCard({ form, side, amountMinor, error, pending, locked }: PocketCardProps): ReactNode {
  const { t, money, amount } = useWording();
  const paying = side === 'from';
  const { value, currency, balanceMinor } = form[side];
  const quoted = amountMinor === undefined ? '' : amount(amountMinor, currency);
  // While a payment is open, the balance may already include it.
  const afterMinor =
    amountMinor === undefined || locked
      ? undefined
      : BigInt(balanceMinor) + BigInt(paying ? -amountMinor : amountMinor);

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText variant="strong">{t(`convert.${side}`)}</AppText>
        <Chips
          alignEnd
          label={t(`convert.${side}`)}
          choices={paying ? form.fromChoices : form.toChoices}
          value={value}
          disabled={locked}
          onChange={(chosen) => form.choose(side, chosen)}
        />
      </View>
      <AmountField
        label={t(paying ? 'convert.amountToPay' : 'convert.amountToGet')}
        currency={currency}
        value={form.typed.side === side ? form.typed.text : quoted}
        error={error}
        pending={pending}
        disabled={locked}
        onChangeText={(text) => form.type(side, text)}
      />
      <View style={styles.line}>
        <AppText variant="meta" tone="muted" style={styles.balance}>
          {dotted(
            t(paying ? 'common.available' : 'convert.now', { amount: money(balanceMinor, currency) }),
            afterMinor !== undefined &&
              afterMinor >= 0n &&
              t('common.after', { amount: amount(afterMinor, currency) }),
          )}
        </AppText>
        {paying && (
          <TextLink
            inline
            label={t('convert.max')}
            disabled={locked || balanceMinor === 0}
            onPress={form.max}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 10, paddingBottom: space.gutter },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  balance: { flex: 1 },
});
