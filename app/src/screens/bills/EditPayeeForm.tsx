import type { Payee } from '@wallet/core/contract';
import { cleanAccountNumber } from '@wallet/core/identifiers';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api/errors';
import { Button, TextLink } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { QuestionSheet } from '../../components/QuestionSheet';
import { Screen } from '../../components/Screen';
import { useEndedPlansText } from '../../hooks/useEndedPlansText';
import { useRead } from '../../hooks/useRead';
import { useLeaveQuestion } from '../../hooks/useLeaveQuestion';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { payeeDetail } from '../../text/standing';
import type { ScreenProps } from '../routes';
import { AlreadySaved } from './AlreadySaved';
import { PayeeFieldsCard } from './PayeeFieldsCard';
import { usePayeeFields } from './usePayeeFields';
import { usePayeePlans } from './usePayeePlans';
import { PayeeCard } from './WithPayee';

export function EditPayeeForm({ payee, navigation }: ScreenProps<'Payee'> & { payee: Payee }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const fields = usePayeeFields(payee.biller, payee);
  const { sheet, leave } = useLeaveQuestion(fields.edited);
  const [asking, setAsking] = useState<'remove' | 'newNumber'>();
  const closeQuestion = (): void => setAsking(undefined);
  const endedPlans = useEndedPlansText(usePayeePlans(payee.id));
  const params = { id: payee.id };
  const save = useWrite('PATCH /payees/{id}', () => leave(navigation.goBack));
  const remove = useWrite('DELETE /payees/{id}', () =>
    leave(() => navigation.popTo('Tabs', { screen: 'Bills' })),
  );
  const twinId = hasCode(save.error, 'DUPLICATE_PAYEE') ? save.error.details.existingId : undefined;
  const twin = useRead('GET /payees', {}).data?.items.find(({ id }) => id === twinId);
  const stillTwin = twin?.accountNumber === cleanAccountNumber(fields.typed.number);

  function submit(): void {
    const body = fields.check();
    if (!body) return;
    const endsPlans = endedPlans !== undefined && body.accountNumber !== payee.accountNumber;
    if (endsPlans && asking !== 'newNumber') return setAsking('newNumber');
    closeQuestion();
    save.run({ params, body });
  }

  function openTwin({ id }: Payee): void {
    leave(() => navigation.popTo('PayBill', { payeeId: id }));
  }

  return (
    <Screen
      footer={
        <>
          {twin ? (
            stillTwin && <AlreadySaved payee={twin} onOpen={() => openTwin(twin)} />
          ) : (
            <ErrorNotice error={save.error} />
          )}
          <Button
            label={t('bills.savePayee')}
            busy={save.busy}
            disabled={!online || stillTwin}
            onPress={submit}
          />
        </>
      }
    >
      <PayeeCard payee={payee} />
      <PayeeFieldsCard biller={payee.biller} fields={fields} />
      <TextLink
        tone="negative"
        label={t('bills.remove.action')}
        disabled={!online}
        onPress={() => setAsking('remove')}
      />
      <QuestionSheet
        open={asking === 'remove'}
        title={t('bills.remove.title', { biller: payee.biller.name })}
        subtitle={payeeDetail(t, payee)}
        detail={[endedPlans, t('bills.remove.detail')].filter(Boolean).join('\n\n')}
        confirm={{ label: t('bills.remove.confirm'), onPress: () => remove.run({ params }) }}
        closeLabel={t('bills.remove.keep')}
        write={remove}
        onClose={closeQuestion}
      />
      <QuestionSheet
        open={asking === 'newNumber'}
        title={t('bills.newNumber.title')}
        subtitle={payeeDetail(t, payee)}
        detail={`${endedPlans}\n\n${t('bills.newNumber.detail')}`}
        confirm={{ label: t('bills.newNumber.confirm'), onPress: submit }}
        closeLabel={t('common.leave.keep')}
        onClose={closeQuestion}
      />
      {sheet}
    </Screen>
  );
}
