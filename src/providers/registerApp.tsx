import '../../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProvider } from './AppProvider';
import type { Services } from './services';

/** Starts the app on `services`. An entry point calls it once. */
export function registerApp(services: Services): void {
  const routes = require.context('../../app');
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  ));
}
