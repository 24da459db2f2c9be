import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The services that the entry point handed to `createApp`, and `savedNetwork`. */
export function useServices() {
  return useContext(ServicesContext);
}
