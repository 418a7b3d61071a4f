import { createContext, useContext, useLayoutEffect, useState } from 'react';

const IsOpenContext = createContext(false);
const RegistrationContext = createContext(null);

export function OpenSheetProvider({ children }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <RegistrationContext value={setOpenCount}>
      <IsOpenContext value={openCount > 0}>{children}</IsOpenContext>
    </RegistrationContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration() {
  const setOpenCount = useContext(RegistrationContext);
  useLayoutEffect(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [setOpenCount]);
}

export function useIsSheetOpen() {
  return useContext(IsOpenContext);
}
