import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SubAccountsScreen(): ReactNode {
  return <Screen />;
}
