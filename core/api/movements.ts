import { z } from 'zod';
import { action } from './codes';
import {
  id,
  instant,
  instantInQuery,
  text,
  timestamp,
  wholeNumberText,
} from './fields';

const movementSchema = z
  .object({
    id,
    keyId: id,
    keyLabel: z.string(),
    partnerId: id,
    partnerName: z.string(),
    type: action,
    recipientNickname: z.string().nullable(),
    at: timestamp,
  })
  .meta({ id: 'Movement' });
export type Movement = z.infer<typeof movementSchema>;

export const movementPageSchema = z.object({
  movements: z.array(movementSchema),
  nextCursor: z.string().nullable(),
});
export type MovementPage = z.infer<typeof movementPageSchema>;

/** Cuts a page from `limit + 1` movements: the extra one shows that more follow. */
export function pageOf(newestFirst: Movement[], limit: number): MovementPage {
  const movements = newestFirst.slice(0, limit);
  const last = newestFirst.length > limit ? movements[limit - 1] : undefined;
  return { movements, nextCursor: last ? `${last.at}_${last.id}` : null };
}

const cursorParts = z.tuple([instant, id]);

/** The next page holds what is older than this, by time and then by id. */
const cursor = text().transform((value, context) => {
  const parts = cursorParts.safeParse(value.split('_'));
  if (parts.success) return { at: parts.data[0], id: parts.data[1] };
  context.addIssue('Use the nextCursor of an earlier reply');
  return z.NEVER;
});

export const movementFilterSchema = z.object({
  keyId: id.optional(),
  from: instantInQuery.optional(),
  to: instantInQuery.optional(),
  cursor: cursor.optional(),
  limit: wholeNumberText(1, 200).default(50),
});
export type MovementFilter = z.output<typeof movementFilterSchema>;
