import type { Language, Transaction } from '@wallet/core/contract';
import { useTranslation } from 'react-i18next';
import { sharePdf } from '../../device/sharePdf';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { type Submission, useSubmit } from '../../hooks/useSubmit';
import { fetchSpanish } from '../../state/language';
import { describeReceipt } from '../../text/receipt';
import { receiptHtml } from '../../text/receiptHtml';
import { createWording, dotted } from '../../text/wording';

/** Shares the receipt as a PDF in either language, and leaves the app's own as it is. */
export function useShareReceipt(transaction: Transaction | undefined): Submission<Language> {
  const { i18n } = useTranslation();
  const { accounts, config } = useReceiptContext();
  return useSubmit(async (language) => {
    if (!transaction) return;
    if (language === 'es') await fetchSpanish();
    const t = i18n.getFixedT(language);
    const receipt = describeReceipt(transaction, {
      ...createWording(t, config.currencies),
      accounts,
      config,
    });
    const name = `${t('titles.Receipt')} ${transaction.reference}`;
    await sharePdf(receiptHtml(receipt, dotted(config.operator.name, name), language), name);
  });
}
