import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function PayeeScreen(): ReactNode {
  return <Screen />;
}
