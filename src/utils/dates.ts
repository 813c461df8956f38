import type { DeviceLocale } from '@/types/locale';
import { memoizeByReference } from './memoizeByReference';

const getDateFormats = memoizeByReference(({ languageTag, uses24HourClock }: DeviceLocale) => ({
  date: new Intl.DateTimeFormat(languageTag, { year: 'numeric', month: 'short', day: 'numeric' }),
  time: new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  }),
}));

export function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

export function formatDate(date: Date, locale: DeviceLocale): string {
  return getDateFormats(locale).date.format(date);
}

export function formatTime(date: Date, locale: DeviceLocale): string {
  return getDateFormats(locale).time.format(date);
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(date: Date, now: Date, locale: DeviceLocale): string {
  if (Number.isNaN(date.getTime())) return 'Unknown date';
  if (isSameDay(date, now)) return 'Today';
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  return isSameDay(date, yesterday) ? 'Yesterday' : formatDate(date, locale);
}

/** Returns the local time as "2027-01-10 09:38:00", which sorts and which spreadsheets parse. */
export function formatSortableTime(date: Date): string {
  const localTime = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return localTime.toISOString().slice(0, 19).replace('T', ' ');
}
