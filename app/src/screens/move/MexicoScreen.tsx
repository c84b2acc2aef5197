import type { ReactNode } from 'react';
import { NotOpenYet } from '../../components/NotOpenYet';

export function MexicoScreen(): ReactNode {
  return <NotOpenYet />;
}
