import type { ReactNode } from 'react';
import { NotOpenYet } from '../../components/NotOpenYet';

export function SubAccountsScreen(): ReactNode {
  return <NotOpenYet />;
}
