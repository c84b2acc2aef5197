import type { ReactNode } from 'react';
import { NotOpenYet } from '../../components/NotOpenYet';

export function RequestScreen(): ReactNode {
  return <NotOpenYet />;
}
