import type { KeyState } from '../core/api/keys';
import type { CaughtMail } from './server/mailCatcher';

export interface SampleFob {
  code: string;
  /** Both are null while the fob is unlinked. */
  label: string | null;
  state: KeyState | null;
  /** The shop that holds it. */
  shop: string | null;
}

export interface Letter extends CaughtMail {
  toStaff: boolean;
}

/** What the dev page shows of the server's side. */
export interface Backstage {
  fobs: SampleFob[];
  mail: Letter[];
}

/** The token of the sign-in link in a mail's text, or in one of its addresses. */
export function tokenInMail(text: string): string | null {
  return /\/auth\/link#token=([\w-]+)/.exec(text)?.[1] ?? null;
}
