import type { MoneyRequest } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { type Action, TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { useUser } from '../../hooks/resources';
import { useTrackedPayment } from '../../hooks/useMoneyAction';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { space } from '../../theme';
import { PayRequestSheet } from './PayRequestSheet';
import { RequestRow } from './RequestRow';

interface RequestListProps {
  title: string;
  requests: MoneyRequest[];
  /** Shows only one until it is unfolded: the newest to answer, if there is any. */
  folded?: boolean;
}

/** Requests and their answers. Keep it mounted when it is empty: a paid request leaves before its reply comes. */
export function RequestList({ title, requests, folded }: RequestListProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const online = useOnline();
  const paymentOpen = useTrackedPayment() !== undefined;
  const decline = useWrite('POST /requests/{id}/decline');
  const cancel = useWrite('POST /requests/{id}/cancel');
  const [paying, setPaying] = useState<{ request: MoneyRequest; open: boolean }>();
  const disabled = !online || decline.busy || cancel.busy;
  const isToAnswer = ({ status, toUserId }: MoneyRequest): boolean =>
    status === 'open' && toUserId === user.id;

  const [unfolded, setUnfolded] = useState(false);
  const foldable = folded && requests.length > 1;
  const shown = foldable && !unfolded ? [...requests.filter(isToAnswer), ...requests].slice(0, 1) : requests;
  const fold = foldable && (
    <TextLink
      label={unfolded ? t('requests.fold') : t('requests.unfold', { total: requests.length })}
      onPress={() => setUnfolded(!unfolded)}
    />
  );

  function actionsFor(request: MoneyRequest): Action[] {
    if (request.status !== 'open') return [];
    const input = { params: { id: request.id } };
    if (!isToAnswer(request))
      return [{ label: t('requests.cancel'), disabled, onPress: () => cancel.run(input) }];
    return [
      {
        label: t('requests.pay'),
        disabled: disabled || paymentOpen || !user.p2pAllowed,
        onPress: () => setPaying({ request, open: true }),
      },
      { label: t('requests.decline'), disabled, onPress: () => decline.run(input) },
    ];
  }

  return (
    <>
      {!paying?.open && <PaymentNotice />}
      <ErrorNotice error={decline.error ?? cancel.error} />
      {requests.length > 0 && (
        <Card list title={title} action={fold}>
          {!user.p2pAllowed && requests.some(isToAnswer) && (
            <AppText variant="meta" tone="warning" style={styles.gate}>
              {t('errors.codes.P2P_BLOCKED')}
            </AppText>
          )}
          {shown.map((request) => (
            <RequestRow key={request.id} request={request} actions={actionsFor(request)} />
          ))}
        </Card>
      )}
      {paying && <PayRequestSheet {...paying} onClose={() => setPaying({ ...paying, open: false })} />}
    </>
  );
}

const styles = StyleSheet.create({ gate: { marginBottom: space.sm } });
