import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SendScreen(): ReactNode {
  return <Screen />;
}
