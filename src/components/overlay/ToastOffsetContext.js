import { createContext, useContext, useEffect, useState } from 'react';

const OffsetContext = createContext(null);
const RegistrationContext = createContext(null);

export function ToastOffsetProvider({ children }) {
  const [registrations, setRegistrations] = useState([]);
  return (
    <RegistrationContext value={setRegistrations}>
      <OffsetContext value={registrations.at(-1)?.offset ?? null}>{children}</OffsetContext>
    </RegistrationContext>
  );
}

/** Keeps toasts above the bottom `offset` points of the window, unless `offset` is null. */
export function useToastClearance(offset) {
  const setRegistrations = useContext(RegistrationContext);
  useEffect(() => {
    if (offset === null) {
      return undefined;
    }
    const registration = { offset };
    setRegistrations(registrations => [...registrations, registration]);
    return () =>
      setRegistrations(registrations => registrations.filter(other => other !== registration));
  }, [offset, setRegistrations]);
}

/** Returns the most recently registered offset, or null. */
export function useToastOffset() {
  return useContext(OffsetContext);
}
