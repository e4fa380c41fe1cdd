import { createContext, useContext } from 'react';

export const ServiceContext = createContext(null);

/** Returns the services' `context`: the adapters and the open database. */
export function useServiceContext() {
  return useContext(ServiceContext);
}
