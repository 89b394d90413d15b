import { DateTime } from 'luxon';
import { atPartner } from '../../core/partnerTime';

/** An instant as the phone's own clock shows it. */
export function onPhone(instant: string | number | Date): DateTime {
  return DateTime.fromMillis(new Date(instant).getTime(), { locale: 'en-US' });
}

/** "8 Jan", or with `format` spelt out; the year is added unless it is this one. */
export function formatDay(day: DateTime, format = 'd LLL'): string {
  const thisYear = day.year === DateTime.now().year;
  return day.toFormat(thisYear ? format : `${format} yyyy`, {
    locale: 'en-US',
  });
}

export function formatClock(time: DateTime): string {
  return time.toFormat('HH:mm');
}

/** At that instant, the phone's clock and one in `timeZone` show the same. */
export function clocksAgree(instant: string | Date, timeZone: string): boolean {
  return atPartner(instant, timeZone).offset === onPhone(instant).offset;
}
