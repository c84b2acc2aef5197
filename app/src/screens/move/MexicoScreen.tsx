import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function MexicoScreen(): ReactNode {
  return <Screen />;
}
