import { z } from 'zod';
import { id, instant, line, timestamp } from './fields';

/** What a code does at the counter, and so the type of the movement it leaves. */
export const action = z.enum(['deposit', 'pickup', 'return']);
export type Action = z.infer<typeof action>;

const codeStatus = z.enum(['active', 'used', 'expired', 'revoked']);
export type CodeStatus = z.infer<typeof codeStatus>;

export const codeSchema = z
  .object({
    id,
    type: action,
    status: codeStatus,
    validFrom: timestamp,
    expiresAt: timestamp,
    allowReturn: z.boolean(),
    recipientNickname: z.string().nullable(),
    failedAttempts: z.int(),
    parentCodeId: id.nullable(),
    canReplace: z
      .boolean()
      .describe(
        'Unexpired, and active or revoked by failed attempts or the operator.',
      ),
  })
  .meta({ id: 'Code' });
export type Code = z.infer<typeof codeSchema>;

export const issuedSchema = codeSchema
  .extend({
    code: z.string(),
    returnCode: z.string().nullable(),
    returnCodeId: id
      .nullable()
      .describe('The id under which the return code is listed after pickup.'),
  })
  .meta({ id: 'Issued' });
export type Issued = z.infer<typeof issuedSchema>;

export const recipientNickname = line(40);

/** Strict, because a misspelt `validFrom` would make a code that works at once. */
export const newCodeSchema = z
  .strictObject({
    type: z.enum(['pickup', 'deposit'], 'Use pickup or deposit'),
    expiresAt: instant,
    validFrom: instant.nullish(),
    allowReturn: z.boolean().default(false),
    recipientNickname: recipientNickname
      .nullish()
      .transform((nickname) => nickname || null),
  })
  .refine((code) => code.type === 'pickup' || !code.allowReturn, {
    path: ['allowReturn'],
    error: 'Only a pickup code can allow a return',
  });
export type NewCode = z.output<typeof newCodeSchema>;
