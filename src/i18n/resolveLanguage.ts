import { LANGUAGES, type Settings } from '@/domain/settings';

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE = 'en';

/** `system` resolves to the first of `systemLocales`, in order of preference, that the app has. */
export function resolveLanguage(
  setting: Settings['language'],
  systemLocales: readonly { languageCode: string | null }[],
): Language {
  if (setting !== 'system') return setting;
  const [language = DEFAULT_LANGUAGE] = systemLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((supportedLanguage) => supportedLanguage === languageCode),
  );
  return language;
}
