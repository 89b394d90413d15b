import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** A parser for commander, which adds the name of the argument to the cause. */
export function readAs<Value>(
  schema: z.ZodType<Value>,
): (typed: string) => Value {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
  };
}
