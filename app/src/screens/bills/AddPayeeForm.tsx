import type { BillCategory, Biller, Payee } from '@wallet/core/contract';
import { cleanAccountNumber } from '@wallet/core/identifiers';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Field, FieldError } from '../../components/Field';
import { ErrorNotice } from '../../components/Notice';
import { PickerField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/resources';
import { useLeaveQuestion } from '../../hooks/useLeaveQuestion';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { useLanguage } from '../../state/language';
import { countryName } from '../../text/places';
import { space } from '../../theme';
import { BILL_ICONS } from '../../theme/icons';
import type { ScreenProps } from '../routes';
import { AlreadySaved } from './AlreadySaved';
import { BillerSearch } from './BillerSearch';
import { PayeeFieldsCard } from './PayeeFieldsCard';
import { SampleMark } from './SampleMark';
import { usePayeeFields } from './usePayeeFields';

const CATEGORIES = Object.keys(BILL_ICONS) as BillCategory[];

const countriesOf = (billers: Biller[]): string[] => [...new Set(billers.map(({ country }) => country))];

export function AddPayeeForm({
  billers,
  navigation,
  route,
}: ScreenProps<'Payee'> & { billers: Biller[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const { residenceCountry } = useUser();
  const given = billers.find(({ id }) => id === route.params?.billerId);
  const [country, setCountry] = useState(given?.country ?? residenceCountry);
  const [category, setCategory] = useState(given?.category ?? 'gas');
  const [billerId, setBillerId] = useState(given?.id);
  const [twin, setTwin] = useState<Payee>();

  const countries = countriesOf(billers);
  const offered = billers.filter((each) => each.country === country && each.category === category);
  const biller = offered.find(({ id }) => id === billerId);
  const fields = usePayeeFields(biller, route.params);
  const { sheet, leave } = useLeaveQuestion(fields.edited);
  const goPay = ({ id }: Payee): void => leave(() => navigation.replace('PayBill', { payeeId: id }));
  const save = useWrite('POST /payees', (payee) => (payee.alreadySaved ? setTwin(payee) : goPay(payee)));
  const stillTwin =
    twin?.billerId === biller?.id && twin?.accountNumber === cleanAccountNumber(fields.typed.number);

  /** With no biller to choose, it says where there are some. */
  function whereElse(): string {
    const inCountry = countries.includes(country);
    const elsewhere = inCountry
      ? countriesOf(billers.filter((each) => each.category === category))
      : countries;
    if (elsewhere.length === 0) return t('bills.noBillers.anywhere');
    return t(inCountry ? 'bills.noBillers.inCategory' : 'bills.noBillers.inCountry', {
      country: countryName(country, language),
      countries: elsewhere.map((code) => countryName(code, language)).join(', '),
    });
  }

  function pick(picked: Biller): void {
    setCountry(picked.country);
    setCategory(picked.category);
    setBillerId(picked.id);
  }

  function submit(): void {
    const account = fields.check();
    if (biller && account) save.run({ body: { country, category, billerId: biller.id, ...account } });
  }

  return (
    <Screen
      footer={
        <>
          {biller && (fields.wrongNumber || fields.nameMissing) && (
            <FieldError message={t('errors.checkFields')} />
          )}
          <ErrorNotice error={save.error} />
          {twin && stillTwin && <AlreadySaved payee={twin} onOpen={() => goPay(twin)} />}
          <Button
            label={t('bills.savePayee')}
            busy={save.busy}
            disabled={!biller || !online || stillTwin}
            onPress={submit}
          />
        </>
      }
    >
      <BillerSearch billers={billers} onPick={pick} />
      <Card style={styles.form}>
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
          hint={offered.length === 0 ? whereElse() : undefined}
          choices={offered.map((each) => ({ value: each.id, label: each.name }))}
          value={billerId}
          onChange={setBillerId}
        />
      </Card>
      {biller && <PayeeFieldsCard biller={biller} fields={fields} />}
      <SampleMark billers={offered} />
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
