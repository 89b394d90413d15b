import { z } from 'zod';
import { codeSchema } from './codes';
import { booleanText, id, line, timestamp, typedFobCode } from './fields';
import { partnerSchema } from './partners';

const keyState = z.enum([
  'with_owner',
  'at_partner',
  'with_recipient',
  'archived',
]);
export type KeyState = z.infer<typeof keyState>;

export const keySchema = z
  .object({
    id,
    label: z.string(),
    fobCode: z.string(),
    state: keyState,
    stateSince: timestamp,
    dueBackAt: timestamp
      .nullable()
      .describe(
        'While a recipient has the key: when their return code expires, or expired.',
      ),
    isFreeKey: z.boolean(),
    createdAt: timestamp,
    homePartner: partnerSchema.nullable(),
    currentPartner: partnerSchema.nullable(),
  })
  .meta({ id: 'Key' });
export type Key = z.infer<typeof keySchema>;

export const keyListSchema = z.object({ keys: z.array(keySchema) });

export const keyDetailSchema = keySchema.extend({ codes: z.array(codeSchema) });
export type KeyDetail = z.infer<typeof keyDetailSchema>;

export const keyFilterSchema = z.object({
  archived: booleanText.default(false),
});

export const keyLabel = line(40).min(1, 'Enter a label');

export const newKeySchema = z.object({
  label: keyLabel,
  fobCode: typedFobCode,
});

export const keyChangeSchema = z.object({
  label: keyLabel.optional(),
  homePartnerId: id.optional(),
});
