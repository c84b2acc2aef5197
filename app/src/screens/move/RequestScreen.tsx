import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function RequestScreen(): ReactNode {
  return <Screen />;
}
