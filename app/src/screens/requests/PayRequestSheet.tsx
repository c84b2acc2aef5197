import { useNavigation } from '@react-navigation/native';
import type { MoneyRequest } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { MoneySheet } from '../../components/ConfirmSheets';
import { FieldError } from '../../components/Field';
import { TransferSummary } from '../../components/TransferSummary';
import { useBalanceMinor, useWording } from '../../hooks/resources';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { shortfallText } from '../../text/errorText';

interface PayRequestSheetProps {
  request: MoneyRequest;
  open: boolean;
  onClose: () => void;
}

export function PayRequestSheet({ request, open, onClose }: PayRequestSheetProps): ReactNode {
  const wording = useWording();
  const { t, money } = wording;
  const { navigate } = useNavigation();
  const { id, amountMinor, currency } = request;
  const balanceMinor = useBalanceMinor(currency);
  const action = useMoneyAction('POST /requests/{id}/pay', {
    open,
    onDone({ transactionId }) {
      onClose();
      if (transactionId) navigate('Receipt', { id: transactionId });
    },
  });
  const shortfall = action.locked ? undefined : shortfallText(wording, amountMinor, balanceMinor, currency);

  return (
    <MoneySheet
      open={open}
      onClose={onClose}
      title={t('requests.payTitle', { name: request.fromName })}
      subtitle={
        balanceMinor === undefined
          ? undefined
          : t('common.available', { amount: money(balanceMinor, currency) })
      }
      action={action}
      confirm={{
        label: t('requests.payAmount', { amount: money(amountMinor, currency) }),
        disabled: shortfall !== undefined,
        onPress: () => action.submit({ params: { id } }, { amountMinor, currency }),
      }}
    >
      <TransferSummary {...request} />
      <FieldError message={shortfall} />
    </MoneySheet>
  );
}
