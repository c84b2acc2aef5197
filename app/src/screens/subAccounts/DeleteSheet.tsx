import type { Account, Plan } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionSheet } from '../../components/QuestionSheet';
import { useEndedPlansText } from '../../hooks/useEndedPlansText';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';

interface DeleteSheetProps {
  account: Account;
  open: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

const accountsOf = (plan: Plan): (string | undefined)[] =>
  'accountId' in plan ? [plan.accountId] : [plan.fromAccountId, plan.toAccountId];

export function DeleteSheet({ account: { id, name }, onDeleted, ...sheet }: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();
  const remove = useWrite('DELETE /sub-accounts/{id}', onDeleted);
  const plans = useRead('GET /plans', {}).data?.items.filter((plan) => accountsOf(plan).includes(id));
  const endedPlans = useEndedPlansText(plans);
  return (
    <QuestionSheet
      {...sheet}
      title={t('subAccounts.deleteTitle', { name })}
      detail={[endedPlans, t('subAccounts.deleteDetail')].filter(Boolean).join('\n\n')}
      write={remove}
      confirm={{ label: t('subAccounts.deleteConfirm'), onPress: () => remove.run({ params: { id } }) }}
    />
  );
}
