import type { z } from 'zod';
import { refuse } from '../refusals';

/** The clean value, or an `invalid` refusal that names the field and the cause. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  return refuse(
    'invalid',
    `${issue?.path.join('.') || 'body'}: ${issue?.message}`,
  );
}
