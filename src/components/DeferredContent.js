import { useDeferredValue } from 'react';
import { Fill } from './Fill';

/** Mounts `children` in a later render, so that the tap which opened them paints without waiting. */
export function DeferredContent({ children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : <Fill />;
}
