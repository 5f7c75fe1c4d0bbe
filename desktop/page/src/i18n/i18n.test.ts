import { getPlaceholdersByKey } from '../../../../dev/testing/translations';
import { resolveLanguage } from './resolveLanguage';
import { resources } from './resources';

describe("the page's translations", () => {
  it.each(['es', 'fr', 'de'])('in %s have the keys and placeholders of English', (language) => {
    expect(getPlaceholdersByKey(resources[language])).toEqual(getPlaceholdersByKey(resources.en));
  });
});

describe('resolveLanguage', () => {
  it("prefers the user's choice to the browser's languages", () => {
    expect(resolveLanguage('fr', ['de-DE'])).toBe('fr');
  });

  it("takes the first of the browser's languages that the page has", () => {
    expect(resolveLanguage('system', ['ja-JP', 'de-CH', 'en'])).toBe('de');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['ja-JP'])).toBe('en');
  });
});
