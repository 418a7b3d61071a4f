import max from 'lodash/max';
import { createContext, useContext, useEffect, useState } from 'react';

const OffsetContext = createContext(null);
const RegistrationContext = createContext(null);

export function ToastOffsetProvider({ children }) {
  const [registrations, setRegistrations] = useState([]);
  return (
    <RegistrationContext value={setRegistrations}>
      <OffsetContext value={max(registrations.map(({ offset }) => offset)) ?? null}>
        {children}
      </OffsetContext>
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

/** Returns the largest registered offset, or null. */
export function useToastOffset() {
  return useContext(OffsetContext);
}
