import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../routes';
import { AddPayeeForm } from './AddPayeeForm';
import { EditPayeeForm } from './EditPayeeForm';
import { WithPayee } from './WithPayee';

export function PayeeScreen(props: ScreenProps<'Payee'>): ReactNode {
  const { t } = useTranslation();
  const { navigation, route } = props;
  const payeeId = route.params?.payeeId;
  const catalog = useRead('GET /billers', { query: {} }, { enabled: !payeeId });
  useLayoutEffect(() => {
    if (payeeId) navigation.setOptions({ title: t('bills.editPayee') });
  }, [navigation, payeeId, t]);

  if (payeeId)
    return <WithPayee id={payeeId}>{(payee) => <EditPayeeForm {...props} payee={payee} />}</WithPayee>;
  if (catalog.data) return <AddPayeeForm {...props} billers={catalog.data.items} />;
  return (
    <Screen>
      <Unloaded error={catalog.error} onRetry={catalog.refetch} />
    </Screen>
  );
}
