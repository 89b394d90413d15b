import { z } from 'zod';
import { line, timestamp } from './fields';

export const PAID_PLANS = ['flexible', 'host', 'pro'] as const;
export type PaidPlanName = (typeof PAID_PLANS)[number];

export const planName = z.enum(
  ['free', ...PAID_PLANS],
  'Use free, flexible, host or pro',
);
export type PlanName = z.infer<typeof planName>;

export const planStatus = z.enum(
  ['active', 'past_due', 'canceled'],
  'Use active, past_due or canceled',
);
export type PlanStatus = z.infer<typeof planStatus>;

export const planSchema = z
  .object({
    plan: planName,
    status: planStatus,
    periodStart: timestamp,
    periodEnd: timestamp,
    keysUsed: z.int(),
    keyLimit: z.int(),
    transactionsUsed: z.int(),
    transactionsHeld: z.int(),
    transactionLimit: z.int().nullable(),
  })
  .meta({ id: 'Plan' });
export type Plan = z.infer<typeof planSchema>;

export const planChoiceSchema = z.discriminatedUnion(
  'plan',
  [
    z.object({ plan: z.literal('free') }),
    z.object({
      plan: z.enum(PAID_PLANS),
      receipt: line(12_000).min(1, 'This is required'),
    }),
  ],
  'Use free, flexible, host or pro',
);
export type PlanChoice = z.output<typeof planChoiceSchema>;
