import type { Biller } from '@wallet/core/contract';
import { MAX_LENGTH } from '@wallet/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { TextField } from '../../components/TextField';
import { space } from '../../theme';
import { accountNumberMask, groupedNumber } from './billRules';
import type { PayeeFields } from './usePayeeFields';

const NO_BREAK_SPACE = '\u00a0';
const OWNERS = ['mine', 'someoneElse'] as const;

export function PayeeFieldsCard({ biller, fields }: { biller: Biller; fields: PayeeFields }): ReactNode {
  const { t } = useTranslation();
  const { typed, change } = fields;
  const example = groupedNumber(biller, biller.accountExample).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <Card style={styles.form}>
      <TextField
        label={t('receipt.accountNumber')}
        hint={t('bills.example', { example })}
        error={fields.wrongNumber ? t('bills.numberInvalid', { biller: biller.name, example }) : undefined}
        inputMode={/[A*]/.test(biller.accountMask) ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoComplete="off"
        mask={(text) => accountNumberMask(biller, text)}
        value={typed.number}
        onChangeText={(number) => change({ number })}
      />
      <Field label={t('bills.whose')}>
        <Chips
          label={t('bills.whose')}
          choices={OWNERS.map((value) => ({ value, label: t(`bills.${value}`) }))}
          value={typed.owner}
          onChange={(owner) => change({ owner })}
        />
      </Field>
      {typed.owner === 'someoneElse' && (
        <TextField
          label={t('bills.theirName')}
          error={fields.nameMissing ? t('bills.nameMissing') : undefined}
          autoCapitalize="words"
          maxLength={MAX_LENGTH.personName}
          value={typed.name}
          onChangeText={(name) => change({ name })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
