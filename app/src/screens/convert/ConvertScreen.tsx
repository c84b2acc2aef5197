import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ConvertScreen(): ReactNode {
  return <Screen />;
}
