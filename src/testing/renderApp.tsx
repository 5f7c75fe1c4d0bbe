import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { useStores } from '@/hooks/appContext';
import { AppProvider } from '@/providers/AppProvider';
import type { Services } from '@/providers/services';
import type { TabletStores } from '@/stores/types';

export const LANDSCAPE_WINDOW = { width: 1180, height: 820 };
export const PORTRAIT_WINDOW = { width: 820, height: 1180 };

/** Advances the fake timers, and renders what they and their promises change. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sets the window's size in points, at two pixels a point. */
export function resizeWindow(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Renders the real routes and stores on `services`. It installs new fake timers. */
export async function renderApp(
  services: Services,
  { initialUrl = '/', windowSize = LANDSCAPE_WINDOW } = {},
) {
  const onStores = jest.fn<void, [TabletStores]>();
  function StoresProbe() {
    onStores(useStores());
    return null;
  }

  resizeWindow(windowSize);
  const { getPathname } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProvider services={services}>
        <StoresProbe />
        {children}
      </AppProvider>
    ),
  });
  await advanceTime();
  const [stores] = onStores.mock.lastCall;
  return { stores, getPathname };
}
