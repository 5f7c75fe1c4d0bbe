import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext, useSettingsStore } from '@/hooks/appContext';
import { i18n } from '@/i18n/i18n';
import { resolveLanguage } from '@/i18n/resolveLanguage';
import { AccentProvider } from '@/theme/AccentProvider';
import { FONT_ASSETS } from '@/theme/fonts';
import { accents } from '@/theme/tokens';

import type { Services } from './services';
import { useTabletStores } from './useTabletStores';

/** Applies the accent and the language of the settings. */
function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const accentName = useSettingsStore((state) => state.settings.accent);
  const languageSetting = useSettingsStore((state) => state.settings.language);
  const language = resolveLanguage(languageSetting, useLocales());

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <AccentProvider accent={accents[accentName]}>{children}</AccentProvider>
    </I18nextProvider>
  );
}

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stores are ready. */
export function AppProvider({ services, children }: AppProviderProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const stores = useTabletStores(services);
  const context = useMemo(() => stores && { services, stores }, [services, stores]);
  // After a font error, the system font takes over.
  const isReady = context !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <AppearanceProvider>{children}</AppearanceProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
