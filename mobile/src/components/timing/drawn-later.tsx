import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children, and each change to them, after the frame that answers a tap. For what lies below the fold. */
export function DrawnLater({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
