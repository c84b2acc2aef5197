import type { Account } from '@wallet/core/contract';
import { MAX_LENGTH } from '@wallet/core/limits';
import { USD } from '@wallet/core/money';
import { tidyPasted } from '@wallet/core/pasted';
import { type ReactNode, useState } from 'react';
import { hasCode } from '../../api/errors';
import { AmountField } from '../../components/AmountField';
import { WriteSheet } from '../../components/ConfirmSheets';
import { CurrencyChips } from '../../components/CurrencyChips';
import { Field } from '../../components/Field';
import { TextField } from '../../components/TextField';
import { useWording } from '../../hooks/resources';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { useWrite } from '../../hooks/useWrite';

interface DetailsSheetProps {
  /** The sub-account to change. Without one, a new one is made. */
  account?: Account;
  open: boolean;
  onClose: () => void;
}

/** What was typed outlasts closing the sheet, until it is saved. */
export function DetailsSheet({ account, open, onClose }: DetailsSheetProps): ReactNode {
  const { t, amount } = useWording();
  const [edits, setEdits] = useState<{ name?: string; goal?: string; currency?: string; tried?: boolean }>(
    {},
  );
  const {
    name = account?.name ?? '',
    goal = account?.goalMinor ? amount(account.goalMinor, account.currency) : '',
    currency = account?.currency ?? USD.code,
  } = edits;
  const edit = (change: typeof edits): void => setEdits((current) => ({ ...current, ...change }));
  const { amountMinor, problem } = useTypedAmount(goal, currency);

  function finish(): void {
    onClose();
    setEdits({});
  }
  const create = useWrite('POST /sub-accounts', finish);
  const change = useWrite('PATCH /sub-accounts/{id}', finish);

  const write = account ? change : create;
  const taken = hasCode(write.error, 'NAME_TAKEN');
  const missing = edits.tried && !tidyPasted(name);

  function save(): void {
    edit({ tried: true });
    if (!tidyPasted(name) || problem) return;
    const details = { name: name.trim(), goalMinor: amountMinor ?? null };
    if (account) change.run({ params: { id: account.id }, body: details });
    else create.run({ body: { ...details, currency } });
  }

  return (
    <WriteSheet
      open={open}
      onClose={onClose}
      title={t(account ? 'subAccounts.edit' : 'subAccounts.create')}
      write={taken ? { ...write, error: undefined } : write}
      confirm={{ label: t(account ? 'common.save' : 'subAccounts.createConfirm'), onPress: save }}
    >
      <TextField
        label={t('subAccounts.name')}
        error={missing ? t('subAccounts.nameMissing') : taken ? t('errors.codes.NAME_TAKEN') : undefined}
        maxLength={MAX_LENGTH.accountName}
        value={name}
        onChangeText={(text) => {
          edit({ name: text });
          write.clearError();
        }}
      />
      {!account && (
        <Field label={t('common.currency')}>
          <CurrencyChips
            wrap
            label={t('common.currency')}
            value={currency}
            // A goal of 100 pesos must not become one of 100 dollars.
            onChange={(code) => code !== currency && edit({ currency: code, goal: '' })}
          />
        </Field>
      )}
      <Field label={t('subAccounts.goal')}>
        <AmountField
          label={t('subAccounts.goal')}
          currency={currency}
          error={problem}
          value={goal}
          onChangeText={(text) => edit({ goal: text })}
        />
      </Field>
    </WriteSheet>
  );
}
