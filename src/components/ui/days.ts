import { enGB, registerTranslation } from 'react-native-paper-dates';
import type { WallClock } from '../../../core/partnerTime';

/** A day on a calendar, in no time zone. */
export type Day = Pick<WallClock, 'year' | 'month' | 'day'>;

/** Both ends belong to it. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const PICKER_LOCALE = 'en-GB';
registerTranslation(PICKER_LOCALE, enGB);

// The pickers speak in the phone's own dates. Noon exists on every day there.
export function toPickerDate({ year, month, day }: Day): Date {
  return new Date(year, month - 1, day, 12);
}

export function fromPickerDate(date: Date): Day {
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  };
}
