import type { ReactNode } from 'react';
import { NotOpenYet } from '../../components/NotOpenYet';

export function SendScreen(): ReactNode {
  return <NotOpenYet />;
}
