import type { Transaction } from '@wallet/core/contract';
import { goesAbroad } from '../payouts';
import { type StatusTag, summarize } from '../transactionSummary';
import type { Detail } from '../wording';
import type { ReceiptContext } from './context';
import { type ReceiptHeading, receiptHeading } from './heading';
import { receiptSections } from './lines';
import { type ReceiptStep, receiptSteps } from './steps';

/** All that a receipt says. The screen and the PDF both show exactly this. */
export interface Receipt extends ReceiptHeading {
  tags: StatusTag[];
  steps: ReceiptStep[];
  sections: Detail[][];
  /** What US remittance rules add for a payment abroad. */
  rights: { title: string; paragraphs: string[] } | undefined;
}

function remittanceRights({ t, config: { operator, regulators } }: ReceiptContext): Receipt['rights'] {
  return {
    title: t('receipt.rights.title'),
    paragraphs: [
      t('receipt.rights.cancel'),
      t('receipt.rights.errors', operator),
      t('receipt.rights.complaints', operator),
      ...regulators.map(({ name, contact }) => `${name}: ${contact}`),
    ],
  };
}

export function describeReceipt(transaction: Transaction, context: ReceiptContext): Receipt {
  return {
    ...receiptHeading(transaction, context),
    tags: summarize(transaction, context).tags,
    steps: receiptSteps(transaction, context),
    sections: receiptSections(transaction, context),
    rights: goesAbroad(transaction) ? remittanceRights(context) : undefined,
  };
}
