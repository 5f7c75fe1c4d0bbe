import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionEndToast } from '@/components/navigation/SessionEndToast';
import { useSessionRoute } from '@/hooks/useSessionRoute';
import { colors, motion } from '@/theme/tokens';

export { ErrorScreen as ErrorBoundary } from '@/components/errors/ErrorScreen';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** The session selects the route. The others do not exist, so no link or Back can reach them. */
export default function RootLayout(): ReactElement {
  const route = useSessionRoute();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack
        screenOptions={{
          headerShown: false,
          statusBarStyle: 'light',
          animation: 'fade',
          animationDuration: motion.fadeDurationMs,
        }}
      >
        <Stack.Protected guard={route === 'tabs'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={route === 'pairing'}>
          <Stack.Screen name="pairing" />
        </Stack.Protected>
        <Stack.Protected guard={route === 'display'}>
          <Stack.Screen name="display" options={{ statusBarHidden: true }} />
        </Stack.Protected>
      </Stack>
      <SessionEndToast />
    </ThemeProvider>
  );
}
