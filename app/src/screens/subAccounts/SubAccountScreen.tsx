import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SubAccountScreen(): ReactNode {
  return <Screen />;
}
