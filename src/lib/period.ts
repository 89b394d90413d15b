import { DateTime } from 'luxon';

/** How many days each covers, today among them. */
const DAYS_BACK = { today: 1, week: 7, month: 30 } as const;

type QuickPeriod = keyof typeof DAYS_BACK;

export const QUICK_PERIODS = Object.keys(DAYS_BACK) as QuickPeriod[];

/** Whole days on the phone's calendar: the latest few, or from a first to a last. */
export type Period =
  | QuickPeriod
  | Record<'first' | 'last', { year: number; month: number; day: number }>;

/** `from` is the period's first instant, and `to` the first one after it. */
export function boundsOf(period: Period): { from: string; to?: string } {
  const startOf = (day: DateTime) =>
    day.startOf('day').toJSDate().toISOString();

  if (typeof period === 'string') {
    const days = DAYS_BACK[period] - 1;
    return { from: startOf(DateTime.now().minus({ days })) };
  }
  return {
    from: startOf(DateTime.fromObject(period.first)),
    to: startOf(DateTime.fromObject(period.last).plus({ days: 1 })),
  };
}
