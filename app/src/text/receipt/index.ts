import type { Transaction } from '@wallet/core/contract';
import { goesAbroad } from '../payouts';
import { type StatusTag, summarize } from '../transactionSummary';
import type { Detail } from '../wording';
import { blanksOf, type ReceiptContext } from './context';
import { type ReceiptHeading, receiptHeading } from './heading';
import { receiptSections } from './lines';
import { type ReceiptStep, receiptSteps } from './steps';

/** All that a receipt says. The screen and the PDF both show exactly this, and it holds no balance. */
export interface Receipt extends ReceiptHeading {
  tags: StatusTag[];
  /** The network's number for a payment that it has and has not sent back. */
  confirmation: { label: string; value: string; hint: string } | undefined;
  steps: ReceiptStep[];
  sections: Detail[][];
  /** Whom to ask, with what US remittance rules add for a payment abroad. */
  help: { title: string; paragraphs: string[] };
}

function helpOf(transaction: Transaction, { t, config }: ReceiptContext): Receipt['help'] {
  const { operator, regulators } = config;
  if (!goesAbroad(transaction))
    return { title: t('receipt.help.title'), paragraphs: [t('receipt.help.contact', operator)] };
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
  const { confirmation, status } = transaction;
  return {
    ...receiptHeading(transaction, context),
    tags: summarize(transaction, context).tags,
    confirmation:
      confirmation && status === 'completed'
        ? {
            label: context.t('receipt.confirmation'),
            value: confirmation,
            hint: context.t('receipt.confirmationHint', blanksOf(transaction, context)),
          }
        : undefined,
    steps: receiptSteps(transaction, context),
    sections: receiptSections(transaction, context),
    help: helpOf(transaction, context),
  };
}
