import { createContext, useContext } from 'react';
import type { AppleSignIn } from './apple-sign-in';
import type { Notifications } from './notifications';
import type { PurchaseProvider } from './purchase-provider';

/** Platform services, handed in by the entry point. Each is absent where the platform lacks it. */
export interface AppServices {
  purchaseProvider?: PurchaseProvider;
  appleSignIn?: AppleSignIn;
  notifications?: Notifications;
}

export const ServicesContext = createContext<AppServices>({});

export function useServices(): AppServices {
  return useContext(ServicesContext);
}
