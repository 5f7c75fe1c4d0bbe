import { END_REASONS } from '@outboard/protocol';

import { LANGUAGES } from '@/domain/settings';

import { getPlaceholdersByKey, listTexts } from '../../dev/testing/translations';
import { formatAge, formatRelativeDay } from './formatTime';
import { resources } from './i18n';
import { resolveLanguage } from './resolveLanguage';

describe('the translations', () => {
  it.each(LANGUAGES.filter((language) => language !== 'en'))(
    'in %s have the keys and placeholders of English',
    (language) => {
      expect(getPlaceholdersByKey(resources[language])).toEqual(getPlaceholdersByKey(resources.en));
    },
  );

  it('have no empty text', () => {
    expect(listTexts(resources).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have a toast for every end reason', () => {
    expect(Object.keys(resources.en.sessionEnd)).toEqual(expect.arrayContaining([...END_REASONS]));
  });
});

describe('resolveLanguage', () => {
  it('prefers the setting to the system', () => {
    expect(resolveLanguage('fr', [{ languageCode: 'de' }])).toBe('fr');
  });

  it('takes the first supported system language', () => {
    expect(
      resolveLanguage(
        'system',
        ['ja', 'de', 'en'].map((languageCode) => ({ languageCode })),
      ),
    ).toBe('de');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', [{ languageCode: 'ja' }, { languageCode: null }])).toBe('en');
  });
});

describe('formatRelativeDay', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 20, 0, 30) }));

  it.each([
    ['today', new Date(2026, 2, 20, 0, 5)],
    ['yesterday', new Date(2026, 2, 19, 23, 55)],
    ['13 days ago', new Date(2026, 2, 7, 12)],
    ['on Mar 6, 2026', new Date(2026, 2, 6, 12)],
  ])('gives "%s" by the local calendar', (expectedText, date) => {
    expect(formatRelativeDay(date.toISOString())).toBe(expectedText);
  });

  it('gives "today" for a date after a clock correction', () => {
    expect(formatRelativeDay(new Date(2026, 2, 25).toISOString())).toBe('today');
  });
});

it.each([
  [-300, 'just now'],
  [6_999, 'just now'],
  [7_000, '7 s ago'],
])('formats an age of %d ms as "%s"', (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
