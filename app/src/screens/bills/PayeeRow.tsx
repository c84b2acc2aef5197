import { useNavigation } from '@react-navigation/native';
import type { Payee } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { useWording } from '../../hooks/resources';
import { payeeDetail, standingMinor, standingRemark } from '../../text/standing';
import { BILL_ICONS } from '../../theme/icons';

/** A saved payee and where its bill stands. It opens Pay bill. */
export function PayeeRow({ payee }: { payee: Payee }): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const { id, biller, category, standing } = payee;
  const amountMinor = standingMinor(standing);
  return (
    <Row
      icon={BILL_ICONS[category]}
      tint={category}
      title={biller.name}
      subtitle={payeeDetail(t, payee)}
      amount={amountMinor === undefined ? undefined : money(amountMinor, biller.currency)}
      remark={standingRemark(t, standing)}
      onPress={() => navigate('PayBill', { payeeId: id })}
    />
  );
}
