import { createContext, useContext } from 'react';

/** Platform services, handed in by the entry point. Each is absent where the platform lacks it. */
export type AppServices = Record<string, never>;

export const ServicesContext = createContext<AppServices>({});

export function useServices(): AppServices {
  return useContext(ServicesContext);
}
