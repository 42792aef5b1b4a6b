import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { createQueryClient } from './api/query-client';
import { ServicesContext, type AppServices } from './services';

interface AppRootProps {
  services: AppServices;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ services, routes }: AppRootProps) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
