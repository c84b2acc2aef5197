import type { ReactNode } from 'react';
import { NotOpenYet } from '../../components/NotOpenYet';

export function CardScreen(): ReactNode {
  return <NotOpenYet />;
}
