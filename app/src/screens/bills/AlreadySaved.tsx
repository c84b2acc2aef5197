import type { Payee } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { payeeDetail } from '../../text/standing';
import { dotted } from '../../text/wording';

/** Points to the payee that already has this biller and number. */
export function AlreadySaved({ payee, onOpen }: { payee: Payee; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="link"
      icon="info"
      title={t('bills.alreadySaved')}
      detail={dotted(payee.biller.name, payeeDetail(t, payee))}
      actions={[{ label: t('bills.openSaved'), onPress: onOpen }]}
    />
  );
}
