import { DateTime } from 'luxon';

/** An instant as the phone's own clock shows it. */
export function onPhone(instant: string): DateTime {
  return DateTime.fromISO(instant, { locale: 'en-US' });
}

/** "8 Jan", or with `format` spelt out; the year is added unless it is this one. */
export function formatDay(day: DateTime, format = 'd LLL'): string {
  const thisYear = day.year === DateTime.now().year;
  return day.toFormat(thisYear ? format : `${format} yyyy`, {
    locale: 'en-US',
  });
}
