import { z } from 'zod';
import { email, id, lengthOf, text } from './fields';
import { noticeEvent, notifySchema } from './notifications';
import { partnerSchema } from './partners';

export const PASSWORD_MIN = 12;
const PASSWORD_MAX = 128;

const role = z.enum(['owner', 'partner_staff', 'admin']);
export type Role = z.infer<typeof role>;

export const userSchema = z
  .object({
    id,
    email: z.string(),
    emailProven: z.boolean(),
    hasPassword: z.boolean(),
    role,
    partner: partnerSchema.nullable(),
    notify: notifySchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const newPassword = text()
  .refine(
    (value) => lengthOf(value) >= PASSWORD_MIN,
    `Use at least ${PASSWORD_MIN} characters`,
  )
  .refine(
    (value) => lengthOf(value) <= PASSWORD_MAX,
    `Use at most ${PASSWORD_MAX} characters`,
  )
  .meta({ minLength: PASSWORD_MIN, maxLength: PASSWORD_MAX });

export const signUpSchema = z.object({ email, password: newPassword });

export const signInSchema = z.object({
  email,
  password: text().min(1, 'Enter your password'),
});

export const linkRequestSchema = z.object({ email });

export const linkRedemptionSchema = z.object({
  token: text().trim().min(1, 'This is required'),
});

export const accountChangeSchema = z.object({
  notify: z.partialRecord(noticeEvent, z.boolean()).default({}),
});

export const passwordChangeSchema = z.object({
  password: newPassword,
  currentPassword: text().optional(),
});

export const deletionSchema = z.object({
  currentPassword: text().optional(),
  abandonKeys: z.boolean().default(false),
});
