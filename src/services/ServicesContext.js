import { createContext, useContext } from 'react';

/** Holds the `services` prop of App. docs/architecture.md lists each service's interface. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
