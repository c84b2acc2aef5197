import { MAX_LENGTH } from '@wallet/core/limits';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CurrencyChips } from '../../components/CurrencyChips';
import { Field } from '../../components/Field';
import { ErrorNotice } from '../../components/Notice';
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
}

/** Children go under the amount. */
export function PersonFields({ form, codes, shortfall, locked, children }: PersonFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { typed, edit } = form;
  const setPerson = (to: string): void => edit({ to });
  return (
    <>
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
        <ContactPicker value={typed.to} onPick={setPerson} disabled={locked} />
      </Card>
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
            value={typed.amount}
            onChangeText={(amount) => edit({ amount })}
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
