import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { accents, getAccentVariables } from '../../../src/theme/tokens';
import type { Preferences } from '../../src/control/api';
import { resolveLanguage } from './i18n/resolveLanguage';

/** Applies the accent and the language to the whole document, dialogs included. */
export function usePreferences({ accent, language }: Preferences): void {
  const { i18n } = useTranslation();

  useLayoutEffect(() => {
    for (const [name, value] of Object.entries(getAccentVariables(accents[accent]))) {
      document.documentElement.style.setProperty(name, value);
    }
  }, [accent]);

  useLayoutEffect(() => {
    const resolvedLanguage = resolveLanguage(language, navigator.languages);
    document.documentElement.lang = resolvedLanguage;
    void i18n.changeLanguage(resolvedLanguage);
  }, [i18n, language]);
}
