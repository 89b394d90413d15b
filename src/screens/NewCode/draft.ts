import { z } from 'zod';
import { newCodeSchema, recipientNickname } from '../../../core/api/codes';
import type { Sent } from '../../../core/api/routes';
import {
  atPartner,
  fromWallClock,
  toWallClock,
  zoneName,
  type WallClock,
} from '../../../core/partnerTime';
import { expiryProblem, type CodeWindow } from '../../../core/window';
import { i18n } from '../../translations';

const DURATIONS = {
  fourHours: { hours: 4 },
  oneDay: { days: 1 },
  threeDays: { days: 3 },
  oneWeek: { weeks: 1 },
};
type QuickDuration = keyof typeof DURATIONS;
export const QUICK_DURATIONS = Object.keys(DURATIONS) as QuickDuration[];

const draftFields = z.object({
  type: newCodeSchema.shape.type,
  /** "now" is left for the server to fill in, by its own clock. */
  validFrom: z.custom<WallClock | 'now'>(),
  /** A duration counts from the start, and so follows it. */
  expiresAt: z.custom<WallClock | QuickDuration>(),
  allowReturn: z.boolean(),
  recipientNickname,
});

/** A new code as its form holds it, with times on the partner's clock. */
export type Draft = z.infer<typeof draftFields>;
export type CodeRequest = Sent<'issueCode'>;

const ENDS = ['validFrom', 'expiresAt'] as const;
type End = (typeof ENDS)[number];
type DraftWindow = Pick<Draft, End>;

/** The switch keeps its place while Deposit is chosen, but has no say there. */
export function allowsReturn(
  draft: Pick<Draft, 'type' | 'allowReturn'>,
): boolean {
  return draft.type === 'pickup' && draft.allowReturn;
}

/** Whether it holds more than a tap would bring back. */
export function hasEntries(draft: Draft): boolean {
  return (
    draft.recipientNickname !== '' ||
    ENDS.some((end) => typeof draft[end] === 'object')
  );
}

/** Null while either end is a time that the partner's clocks skip. */
export function windowOf(
  draft: DraftWindow,
  timeZone: string,
  now: Date,
): CodeWindow | null {
  const validFrom =
    draft.validFrom === 'now' ? now : fromWallClock(draft.validFrom, timeZone);
  if (!validFrom) return null;
  const expiresAt =
    typeof draft.expiresAt === 'string'
      ? after(validFrom, draft.expiresAt, timeZone)
      : fromWallClock(draft.expiresAt, timeZone);
  return expiresAt && { validFrom, expiresAt };
}

/** On the minute, so that the code ends when its message says. */
function after(start: Date, duration: QuickDuration, timeZone: string): Date {
  return atPartner(start, timeZone)
    .plus(DURATIONS[duration])
    .startOf('minute')
    .toJSDate();
}

/** What the two fields show. A time that was picked stays as it was picked. */
export function clocksOf(
  { validFrom, expiresAt }: DraftWindow,
  timeZone: string,
  now: Date,
): Record<End, WallClock> {
  const start = validFrom === 'now' ? now : fromWallClock(validFrom, timeZone);
  // UTC skips no hour, so a duration can be counted there from any start.
  if (!start) return clocksOf({ validFrom, expiresAt }, 'UTC', now);
  return {
    validFrom: toWallClock(start, timeZone),
    expiresAt:
      typeof expiresAt === 'string'
        ? toWallClock(after(start, expiresAt, timeZone), timeZone)
        : expiresAt,
  };
}

/** Turns a draft into the request, judging its window at the moment of asking. */
export function draftSchema(timeZone: string): z.ZodType<CodeRequest, Draft> {
  return draftFields.transform((draft, context) => {
    const refuse = (end: End, message: string): void =>
      context.addIssue({ code: 'custom', path: [end], message });

    for (const end of ENDS) {
      const clock = draft[end];
      if (typeof clock === 'object' && !fromWallClock(clock, timeZone)) {
        refuse(
          end,
          i18n.t('codes:form.skippedTime', { zone: zoneName(timeZone) }),
        );
      }
    }
    const now = new Date();
    const window = windowOf(draft, timeZone, now);
    if (!window) return z.NEVER;
    const problem = expiryProblem(window, now);
    if (problem) refuse('expiresAt', problem);

    return {
      ...draft,
      validFrom:
        draft.validFrom === 'now' ? undefined : window.validFrom.toISOString(),
      expiresAt: window.expiresAt.toISOString(),
      allowReturn: allowsReturn(draft),
    };
  });
}
