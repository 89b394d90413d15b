import { refusal, type Refusal } from './refusals';

const MAX_DAYS_AHEAD = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** A code is valid while `validFrom <= now < expiresAt`. */
export interface CodeWindow {
  validFrom: Date;
  expiresAt: Date;
}

export function latestExpiry(now: Date): Date {
  return new Date(now.getTime() + MAX_DAYS_AHEAD * DAY_MS);
}

/**
 * Says what is wrong with a new code's expiry. Its start may lie in the past,
 * because the form may have been open for a while.
 */
export function expiryProblem(
  { validFrom, expiresAt }: CodeWindow,
  now: Date,
): string | null {
  if (expiresAt <= now) return 'The expiry must be in the future';
  if (expiresAt <= validFrom) return 'The expiry must come after the start';
  if (expiresAt > latestExpiry(now)) {
    return `The expiry can be at most ${MAX_DAYS_AHEAD} days from now`;
  }
  return null;
}

export function windowRefusal(window: CodeWindow, now: Date): Refusal | null {
  const problem = expiryProblem(window, now);
  return problem ? refusal('invalid', `expiresAt: ${problem}`) : null;
}

export function windowsOverlap(a: CodeWindow, b: CodeWindow): boolean {
  return a.validFrom < b.expiresAt && b.validFrom < a.expiresAt;
}
