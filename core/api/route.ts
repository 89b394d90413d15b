import { z } from 'zod';
import { refusal, REFUSAL_NAMES, type Refusal } from '../refusals';
import type { Role } from './accounts';

export const MAX_BODY_BYTES = 16 * 1024;

export type Access = 'public' | 'signedIn' | 'owner' | 'staff';
type Method = 'GET' | 'POST' | 'PATCH';

export interface Route<
  Who extends Access = Access,
  Input extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  access: Who;
  method: Lowercase<Method>;
  /** May hold one parameter, `:id`. */
  path: string;
  summary: string;
  /** The query of a GET, the JSON body of anything else. */
  input: Input;
  status: number;
  reply: Reply;
  /** Takes an `Idempotency-Key` header. */
  idempotent: boolean;
}

export const noInput = z.object({});

/** The body of every reply that is not a route's success. */
export const refusalSchema = z
  .object({ error: z.enum(REFUSAL_NAMES), reason: z.string() })
  .meta({ id: 'Refusal' });

export function route<
  Who extends Access,
  Input extends z.ZodType = typeof noInput,
  Reply extends z.ZodType = z.ZodVoid,
>(
  access: Who,
  call: `${Method} /${string}`,
  details: { summary: string } & Partial<Route<Who, Input, Reply>>,
): Route<Who, Input, Reply> {
  const [method, path] = call.split(' ') as [Method, string];
  return {
    access,
    method: method.toLowerCase(),
    path,
    input: noInput,
    status: 200,
    reply: z.void(),
    idempotent: false,
    ...details,
  } as Route<Who, Input, Reply>;
}

/** `role` is undefined without a session. An admin has an owner's screens. */
export function accessRefusal(
  access: Access,
  role: Role | undefined,
): Refusal | null {
  if (access === 'public') return null;
  if (role === undefined) return refusal('unauthenticated');
  const side = role === 'partner_staff' ? 'staff' : 'owner';
  return access === 'signedIn' || access === side ? null : refusal('forbidden');
}
