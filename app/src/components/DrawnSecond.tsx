import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Leaves its children, and their requests, out of a screen's first frame. Put it last, so that nothing moves when they come. */
export function DrawnSecond({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
