import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { DEFAULT_LANGUAGE } from './resolveLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources = { en, es, fr, de };

/** Hermes has no Intl.PluralRules or Intl.RelativeTimeFormat, so no text depends on them. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders a string as text, so HTML escapes would show.
  interpolation: { escapeValue: false },
});
