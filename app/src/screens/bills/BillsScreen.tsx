import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function BillsScreen(): ReactNode {
  return <Screen />;
}
