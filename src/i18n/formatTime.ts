import { i18n } from './i18n';

const DAY_MS = 86_400_000;
/** Older dates read better as dates than as a count of days. */
const MAX_RELATIVE_DAY_COUNT = 13;

function getStartOfDayMs(date: Date): number {
  return new Date(date).setHours(0, 0, 0, 0);
}

/** Returns "today", "yesterday", "3 days ago" or "on 4 Mar 2026", by the local calendar. */
export function formatRelativeDay(isoDate: string): string {
  const date = new Date(isoDate);
  // Rounded, because a day with a clock change has 23 or 25 hours.
  const dayCount = Math.round((getStartOfDayMs(new Date()) - getStartOfDayMs(date)) / DAY_MS);
  if (dayCount <= 0) return i18n.t('time.today');
  if (dayCount === 1) return i18n.t('time.yesterday');
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) return i18n.t('time.daysAgo', { days: dayCount });
  return i18n.t('time.onDate', {
    date: date.toLocaleDateString(i18n.language, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
  });
}

/** A present computer is probed every 5 s, so a smaller age would only flicker. */
const MAX_JUST_NOW_SECONDS = 6;

/** Returns "just now" or "9 s ago". */
export function formatAge(ageMs: number): string {
  const seconds = Math.floor(ageMs / 1_000);
  return seconds <= MAX_JUST_NOW_SECONDS
    ? i18n.t('time.justNow')
    : i18n.t('time.secondsAgo', { seconds });
}
