import type { ReactNode } from 'react';

/** A browser's gestures are pointer events, which need no root. */
export const GestureRoot = ({ children }: { children: ReactNode }) => children;
