import { z } from 'zod';
import { action } from './codes';
import { timestamp, typedAccessCode, typedFobCode } from './fields';

/** Names one press of a button, so that Try again records nothing twice. */
export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

export const presentedSchema = z.object({
  fobCode: typedFobCode,
  code: typedAccessCode,
});
export type Presented = z.output<typeof presentedSchema>;

// Replies to staff are strict: nothing of an owner, key or code belongs in them.

export const approvalSchema = z.strictObject({ fobCode: z.string(), action });
export type Approval = z.infer<typeof approvalSchema>;

export const receiptSchema = approvalSchema.extend({ at: timestamp });
export type Receipt = z.infer<typeof receiptSchema>;

const heldFobSchema = z.strictObject({
  fobCode: z.string(),
  since: timestamp,
  retired: z.boolean(),
});
export type HeldFob = z.infer<typeof heldFobSchema>;

export const shelfSchema = z.strictObject({
  capacity: z.int(),
  fobs: z.array(heldFobSchema).describe('In order of fob code.'),
});
export type Shelf = z.infer<typeof shelfSchema>;
