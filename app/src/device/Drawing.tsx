import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

export function Drawing({ svg, size }: { svg: string; size: number }): ReactNode {
  return <SvgXml xml={svg} width={size} height={size} />;
}
