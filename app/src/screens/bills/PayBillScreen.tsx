import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function PayBillScreen(): ReactNode {
  return <Screen />;
}
