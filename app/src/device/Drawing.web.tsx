import type { ReactNode } from 'react';

/** A browser draws SVG itself, which keeps the SVG library out of the first script. */
export function Drawing({ svg, size }: { svg: string; size: number }): ReactNode {
  return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} width={size} height={size} />;
}
