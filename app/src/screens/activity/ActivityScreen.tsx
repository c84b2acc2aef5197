import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ActivityScreen(): ReactNode {
  return <Screen />;
}
