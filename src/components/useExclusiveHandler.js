import { useRef } from 'react';

/** Wraps `handler` so that a call is dropped while the previous call's promise is pending. */
export function useExclusiveHandler(handler) {
  const isPendingRef = useRef(false);
  return async (...parameters) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await handler(...parameters);
    } finally {
      isPendingRef.current = false;
    }
  };
}
