import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from './services.ts';
import { App } from './shell/app.tsx';

export function startApp(services: Services): void {
  void preventAutoHideAsync();

  const routes = require.context('./app');
  registerRootComponent(() => <App services={services} routes={routes} />);
}
