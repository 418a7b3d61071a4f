import { useEffect, useState } from 'react';
import { Fill } from './Fill';

/** Mounts `children` in a later render, so that the tap which opened them paints without waiting. */
export function DeferredContent({ children }) {
  // Not a transition, which a running animation or clock could postpone indefinitely.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => setIsReady(true), []);
  return isReady ? children : <Fill />;
}
