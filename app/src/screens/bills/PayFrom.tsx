import type { Account } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { useAccounts, useWording } from '../../hooks/resources';
import { dotted } from '../../text/wording';

interface PayFromProps {
  account: Account;
  onChange: (accountId: string) => void;
  /** What would leave the account, if that is known without a quote. */
  leavingMinor?: number;
  hint?: string;
  disabled?: boolean;
}

export function PayFrom({ account, onChange, leavingMinor, hint, disabled }: PayFromProps): ReactNode {
  const { t, money, amount, accountName } = useWording();
  const accounts = useAccounts().data?.items ?? [];
  const { id, balanceMinor, currency } = account;
  return (
    <Field label={t('bills.payFrom')} hint={hint}>
      <Chips
        label={t('bills.payFrom')}
        choices={accounts.map((each) => ({
          value: each.id,
          label: dotted(accountName(each), each.kind === 'sub' && each.currency),
          flag: each.kind === 'main' ? each.currency : undefined,
        }))}
        value={id}
        onChange={onChange}
        disabled={disabled}
      />
      <AppText variant="meta" tone="muted">
        {dotted(
          t('common.available', { amount: money(balanceMinor, currency) }),
          leavingMinor !== undefined &&
            t('common.after', { amount: amount(balanceMinor - leavingMinor, currency) }),
        )}
      </AppText>
    </Field>
  );
}
