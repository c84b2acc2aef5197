import type { BillCategory } from '@wallet/core/contract';
import { cleanAccountNumber, fitsAccountPattern } from '@wallet/core/identifiers';
import { MAX_LENGTH } from '@wallet/core/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { ErrorNotice } from '../../components/Notice';
import { PickerField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useUser } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { useLanguage } from '../../state/language';
import { countryName } from '../../text/places';
import { space } from '../../theme';
import { BILL_ICONS } from '../../theme/icons';
import type { ScreenProps } from '../routes';
import { accountNumberMask } from './billRules';
import { Unloaded } from './Unloaded';

const CATEGORIES = Object.keys(BILL_ICONS) as BillCategory[];
const FORM = { gap: space.md };

export function PayeeScreen({ navigation }: ScreenProps<'Payee'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const catalog = useRead('GET /billers', { query: {} });
  const [country, setCountry] = useState(useUser().residenceCountry);
  const [category, setCategory] = useState<BillCategory>('gas');
  const [billerId, setBillerId] = useState<string>();
  const [typedNumber, setTypedNumber] = useState('');
  const [owner, setOwner] = useState<'mine' | 'someoneElse'>('mine');
  const [name, setName] = useState('');
  const [checked, setChecked] = useState(false);
  const save = useWrite('POST /payees', () => navigation.isFocused() && navigation.goBack());

  const billers = catalog.data?.items ?? [];
  const countries = [...new Set(billers.map((each) => each.country))];
  const offered = billers.filter((each) => each.country === country && each.category === category);
  const biller = offered.find(({ id }) => id === billerId);
  const example =
    biller && formatWithMask({ text: biller.accountExample, mask: accountNumberMask(biller) }).masked;
  const accountNumber = cleanAccountNumber(typedNumber);
  const numberFits = biller !== undefined && fitsAccountPattern(accountNumber, biller.accountPattern);
  const beneficiaryName = owner === 'someoneElse' ? name.trim() : undefined;

  function submit(): void {
    setChecked(true);
    if (!numberFits || beneficiaryName === '') return;
    void save.run({ body: { country, category, billerId: biller.id, accountNumber, beneficiaryName } });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={t('bills.savePayee')}
            busy={save.busy}
            disabled={!biller || !online}
            onPress={submit}
          />
        </>
      }
    >
      <Unloaded read={catalog} />
      {catalog.data && (
        <Card style={FORM}>
          <PickerField
            label={t('bills.country')}
            choices={countries.map((value) => ({ value, label: countryName(value, language) }))}
            value={country}
            onChange={setCountry}
          />
          <Field label={t('bills.category')}>
            <Chips
              label={t('bills.category')}
              choices={CATEGORIES.map((value) => ({ value, label: t(`bills.categories.${value}`) }))}
              value={category}
              onChange={setCategory}
            />
          </Field>
          <PickerField
            label={t('bills.biller')}
            hint={offered.length === 0 ? t('bills.noBillers') : undefined}
            choices={offered.map((each) => ({ value: each.id, label: each.name }))}
            value={billerId}
            onChange={setBillerId}
          />
        </Card>
      )}
      {biller && (
        <Card style={FORM}>
          <TextField
            label={t('receipt.accountNumber')}
            hint={t('bills.example', { example })}
            error={
              checked && !numberFits ? t('bills.numberInvalid', { biller: biller.name, example }) : undefined
            }
            inputMode={/[A*]/.test(biller.accountMask) ? 'text' : 'numeric'}
            autoCapitalize="characters"
            autoComplete="off"
            mask={(text) => accountNumberMask(biller, text)}
            value={typedNumber}
            onChangeText={setTypedNumber}
          />
          <Field label={t('bills.whose')}>
            <Chips
              label={t('bills.whose')}
              choices={(['mine', 'someoneElse'] as const).map((value) => ({
                value,
                label: t(`bills.${value}`),
              }))}
              value={owner}
              onChange={setOwner}
            />
          </Field>
          {owner === 'someoneElse' && (
            <TextField
              label={t('bills.theirName')}
              error={checked && beneficiaryName === '' ? t('bills.nameMissing') : undefined}
              autoCapitalize="words"
              maxLength={MAX_LENGTH.personName}
              value={name}
              onChangeText={setName}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
