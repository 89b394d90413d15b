import type { WallClock } from '../../core/partnerTime';

export type TimeOfDay = Pick<WallClock, 'hour' | 'minute'>;

export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Reads `9`, `9:30`, `9.30`, `9h30` and, as a number pad gives it, `930`. */
export function readTimeOfDay(typed: string): TimeOfDay | null {
  const parts = /^(\d{1,2})[:.,h ]?(\d{2})?$/i.exec(
    typed.normalize('NFKC').trim(),
  );
  if (!parts) return null;
  const time = { hour: Number(parts[1]), minute: Number(parts[2] ?? 0) };
  return time.hour < 24 && time.minute < 60 ? time : null;
}
