import type { Biller, Standing } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { useWording } from '../../hooks/resources';
import { space } from '../../theme';
import { excessText, suggestionText } from './billRules';
import { PayFrom } from './PayFrom';
import type { BillForm } from './useBillForm';

interface AmountCardProps {
  biller: Biller;
  standing: Standing;
  form: BillForm;
}

export function AmountCard({ biller, standing, form }: AmountCardProps): ReactNode {
  const wording = useWording();
  const { t, money, amount } = wording;
  const { account, amountMinor, error, locked } = form;
  const { currency } = biller;
  const payableMinor = error === undefined && !locked ? amountMinor : undefined;
  const excess = payableMinor === undefined ? undefined : excessText(biller, standing, payableMinor, wording);
  const suggestedMinor = standing.suggestion?.amountMinor;
  const fullOnly = biller.partial || error ? undefined : t('errors.reasons.fullAmountOnly');
  const exchanges = account?.currency !== currency;

  return (
    <Card style={styles.card}>
      <Field label={t('common.amount')} hint={suggestionText(biller, standing, wording) ?? fullOnly}>
        <AmountField
          label={t('common.amount')}
          currency={currency}
          value={form.text}
          onChangeText={form.setText}
          error={error}
          disabled={locked}
        />
        {excess && (
          <AppText variant="meta" tone="warning">
            {excess}
          </AppText>
        )}
        {suggestedMinor !== undefined && suggestedMinor !== amountMinor && !locked && (
          <View style={styles.offer}>
            <TextLink
              inline
              label={t('bills.useAmount', { amount: money(suggestedMinor, currency) })}
              onPress={() => form.setText(amount(suggestedMinor, currency))}
            />
          </View>
        )}
      </Field>
      {account && (
        <PayFrom
          account={account}
          onChange={form.setAccountId}
          leavingMinor={exchanges ? undefined : payableMinor}
          hint={exchanges ? t('bills.willConvert', { from: account.currency, to: currency }) : undefined}
          disabled={locked}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  offer: { alignItems: 'flex-end', paddingTop: 6 },
});
