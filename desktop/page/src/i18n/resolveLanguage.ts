import { LANGUAGES, type Preferences } from '../../../src/control/api';

export const DEFAULT_LANGUAGE = 'en';

/** `system` resolves to the first of `languageTags`, such as `de-CH`, that the page has. */
export function resolveLanguage(
  preference: Preferences['language'],
  languageTags: readonly string[],
): string {
  if (preference !== 'system') return preference;
  const languageCodes = languageTags.map((tag) => new Intl.Locale(tag).language);
  return (
    languageCodes.find((code) => LANGUAGES.some((language) => language === code)) ??
    DEFAULT_LANGUAGE
  );
}
