import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useState } from 'react';
import { createQueryClient } from './api/query-client';
import { ServicesContext, type AppServices } from './services';

const routes = require.context('./app');

function App({ services }: { services: AppServices }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function registerApp(services: AppServices): void {
  registerRootComponent(() => <App services={services} />);
}
