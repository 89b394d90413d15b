import { DateTime, IANAZone } from 'luxon';

/** What a clock on the partner's wall shows. `month` runs from 1 to 12. */
export interface WallClock {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

export function isTimeZone(timeZone: string): boolean {
  return IANAZone.create(timeZone).isValid;
}

/**
 * Some phones don't know every zone. They get UTC, and `zoneName` says so:
 * less handy than the partner's time, but never wrong.
 */
const usable = (timeZone: string): string =>
  isTimeZone(timeZone) ? timeZone : 'UTC';

/** `Europe/Lisbon` is "Lisbon time". */
export function zoneName(timeZone: string): string {
  const zone = usable(timeZone);
  // These have no place to name, and their signs are reversed: Etc/GMT+5 is UTC-5.
  if (zone.startsWith('Etc/')) {
    return `UTC${IANAZone.create(zone).formatOffset(0, 'narrow')}`;
  }
  const place = zone.slice(zone.lastIndexOf('/') + 1);
  return place === zone ? zone : `${place.replace(/_/g, ' ')} time`;
}

export function atPartner(instant: Date | string, timeZone: string): DateTime {
  return DateTime.fromJSDate(new Date(instant), {
    zone: usable(timeZone),
  }).setLocale('en-US');
}

/** "Fri 8 Jan, 15:00" */
export function formatAtPartner(
  instant: Date | string,
  timeZone: string,
): string {
  return atPartner(instant, timeZone).toFormat('ccc d LLL, HH:mm');
}

export function toWallClock(instant: Date, timeZone: string): WallClock {
  const { year, month, day, hour, minute } = atPartner(instant, timeZone);
  return { year, month, day, hour, minute };
}

/**
 * Null for a time that the clocks skip in spring. A time that they repeat in
 * autumn means its first occurrence.
 */
export function fromWallClock(clock: WallClock, timeZone: string): Date | null {
  const time = DateTime.fromObject(clock, { zone: usable(timeZone) });
  if (time.hour !== clock.hour || time.minute !== clock.minute) return null;
  return new Date(
    Math.min(...time.getPossibleOffsets().map((each) => each.toMillis())),
  );
}
