import type { Transaction } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chips } from '../../components/Chips';
import { WriteSheet } from '../../components/ConfirmSheets';
import { Field } from '../../components/Field';
import { LANGUAGES } from '../../components/LanguageChips';
import { Notice } from '../../components/Notice';
import { useLanguage } from '../../state/language';
import { billName } from '../../text/transactionSummary';
import { useShareReceipt } from './useShareReceipt';

/** Whoever gets the proof may read the other language. */
export function ProofSheet({ payment, onClose }: { payment: Transaction; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  const share = useShareReceipt(payment);
  const label = t('receipt.proof.language');
  return (
    <WriteSheet
      open
      title={t('receipt.proof.title')}
      subtitle={billName(payment.counterpartyName, payment.bill?.beneficiaryName)}
      confirm={{ label: t('receipt.proof.share'), disabled: share.busy, onPress: () => share.run(language) }}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <AppText>{t('receipt.proof.detail')}</AppText>
      <Field label={label}>
        <Chips label={label} choices={LANGUAGES} value={language} onChange={setLanguage} />
      </Field>
      {share.error !== undefined && <Notice tone="negative" title={t('receipt.shareFailed')} />}
    </WriteSheet>
  );
}
