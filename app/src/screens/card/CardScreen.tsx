import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function CardScreen(): ReactNode {
  return <Screen />;
}
