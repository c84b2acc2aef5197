import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useUser } from '../hooks/resources';
import { Notice } from './Notice';

/** Says that the wallet is held or closed, before a form is filled in for a payment that would be refused. */
export function WalletStatusNotice(): ReactNode {
  const { t } = useTranslation();
  const { walletStatus } = useUser();
  const { operator } = useConfig();
  if (walletStatus !== 'held' && walletStatus !== 'closed') return null;
  return (
    <Notice
      icon="lock"
      title={t(`home.${walletStatus}.title`)}
      detail={t(`home.${walletStatus}.detail`, operator)}
    />
  );
}
