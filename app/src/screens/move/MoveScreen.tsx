import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function MoveScreen(): ReactNode {
  return <Screen />;
}
