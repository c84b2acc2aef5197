import type { ReactNode } from 'react';
import { NotOpenYet } from '../../components/NotOpenYet';

export function SubAccountScreen(): ReactNode {
  return <NotOpenYet />;
}
