import type { ReceiptContext } from '../text/receipt/context';
import { useAccounts, useConfig, useWording } from './resources';

export function useReceiptContext(): ReceiptContext {
  return { ...useWording(), accounts: useAccounts().data?.items, config: useConfig() };
}
