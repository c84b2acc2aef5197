import type { Account } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { AmountField } from '../../components/AmountField';
import { Available } from '../../components/Available';
import { Card } from '../../components/Card';
import { MoneySheet } from '../../components/ConfirmSheets';
import { Field } from '../../components/Field';
import { Lines } from '../../components/Lines';
import { useBalanceMinor, useWording } from '../../hooks/resources';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { shortfallText } from '../../text/errorText';

interface MoveSheetProps {
  account: Account;
  direction: 'in' | 'out';
  open: boolean;
  onClose: () => void;
}

/** Moves money between a sub-account and the balance of its currency. */
export function MoveSheet({ account, direction, open, onClose }: MoveSheetProps): ReactNode {
  const wording = useWording();
  const { t, money, accountName } = wording;
  const { id, currency } = account;
  const [text, setText] = useState('');
  const { amountMinor, problem } = useTypedAmount(text, currency);
  const action = useMoneyAction('POST /sub-accounts/{id}/move', {
    open,
    onDone() {
      onClose();
      setText('');
    },
  });

  const balance = {
    name: accountName({ ...account, kind: 'main' }),
    balanceMinor: useBalanceMinor(currency) ?? 0,
  };
  const [from, to] = direction === 'in' ? [balance, account] : [account, balance];
  const shortfall = action.locked
    ? undefined
    : shortfallText(wording, amountMinor, from.balanceMinor, currency);
  // While a move is under way the balances may already include it.
  const previewMinor = shortfall || action.locked ? undefined : amountMinor;
  const after = ({ name, balanceMinor }: typeof balance, changeMinor: number): ReactNode => (
    <Lines
      lines={[
        {
          label: t('subAccounts.after', { account: name }),
          value: money(balanceMinor + changeMinor, currency),
        },
      ]}
    />
  );

  return (
    <MoneySheet
      open={open}
      onClose={onClose}
      title={t(direction === 'in' ? 'subAccounts.moveIn' : 'subAccounts.moveOut')}
      subtitle={t('subAccounts.between', { from: from.name, to: to.name })}
      action={action}
      confirm={{
        label: t('subAccounts.moveConfirm'),
        disabled: !amountMinor || shortfall !== undefined,
        onPress() {
          if (amountMinor)
            action.submit({ params: { id }, body: { direction, amountMinor } }, { amountMinor, currency });
        },
      }}
    >
      <Field label={t('common.amount')}>
        <AmountField
          label={t('common.amount')}
          currency={currency}
          error={problem ?? shortfall}
          disabled={action.locked}
          value={text}
          onChangeText={setText}
        />
        <Available minor={from.balanceMinor} currency={currency} />
      </Field>
      {previewMinor !== undefined && (
        <Card>
          {after(from, -previewMinor)}
          {after(to, previewMinor)}
        </Card>
      )}
    </MoneySheet>
  );
}
