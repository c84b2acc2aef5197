import { MAX_LENGTH } from '@wallet/core/limits';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { Button, TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CurrencyChips } from '../../components/CurrencyChips';
import { Field, FieldError } from '../../components/Field';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { useOnline } from '../../state/connectivity';
import { ContactPicker } from './ContactPicker';
import type { PersonForm } from './usePersonForm';

interface PersonFieldsProps extends PropsWithChildren {
  form: PersonForm;
  /** The currencies on offer, if not all. */
  codes?: string[];
  shortfall?: string;
  locked?: boolean;
  /** Goes under the person's field. */
  otherWay?: ReactNode;
}

function PersonCard({ form, locked, children }: PersonFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { typed, knownName } = form;
  const setPerson = (to: string): void => form.edit({ to });
  if (knownName) {
    return (
      <Card list>
        <Row first initialsOf={knownName} title={knownName} subtitle={t('move.paidBefore')}>
          <TextLink label={t('move.change')} disabled={locked} onPress={() => setPerson('')} />
        </Row>
        <FieldError message={form.personProblem} />
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        label={t('move.person')}
        hint={t('move.personHint')}
        error={form.personProblem}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        maxLength={MAX_LENGTH.email}
        readOnly={locked}
        value={typed.to}
        onChangeText={setPerson}
      />
      {children}
      <ContactPicker value={typed.to} onPick={setPerson} disabled={locked} />
    </Card>
  );
}

/** Children go under the amount. */
export function PersonFields({
  form,
  codes,
  shortfall,
  locked,
  otherWay,
  children,
}: PersonFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { typed, edit } = form;
  return (
    <>
      <PersonCard form={form} locked={locked}>
        {otherWay}
      </PersonCard>
      <Card>
        <Field label={t('common.amount')}>
          {codes?.length !== 1 && (
            <CurrencyChips
              label={t('common.currency')}
              codes={codes}
              value={typed.currency}
              onChange={(currency) => edit({ currency })}
              disabled={locked}
            />
          )}
          <AmountField
            label={t('common.amount')}
            currency={typed.currency}
            error={form.amountProblem ?? shortfall}
            disabled={locked}
            value={form.amountText}
            onChangeText={form.typeAmount}
          />
          {children}
        </Field>
        <TextField
          label={t('move.note')}
          maxLength={MAX_LENGTH.note}
          readOnly={locked}
          value={typed.note}
          onChangeText={(note) => edit({ note })}
        />
      </Card>
    </>
  );
}

export function ContinueButton({ form, disabled }: { form: PersonForm; disabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      <ErrorNotice error={form.error} />
      <Button
        label={t('move.continue')}
        busy={form.lookingUp}
        disabled={disabled || !online || !form.complete}
        onPress={form.lookUp}
      />
    </>
  );
}
