import { refusal, Refused } from '../../../core/refusals';

export const DEADLINE_MS = 4_500;

/**
 * A database that has gone silent still gets the caller a 503 within five
 * seconds. The work itself goes on and may yet commit, as with any lost reply.
 */
export function withinDeadline<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Refused(refusal('unavailable'))),
      DEADLINE_MS,
    );
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
