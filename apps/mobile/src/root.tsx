import { registerRootComponent } from 'expo';
import { AppRoot } from './app-root';
import type { AppServices } from './services';

const routes = require.context('./app');

export function registerApp(services: AppServices): void {
  registerRootComponent(() => <AppRoot services={services} routes={routes} />);
}
