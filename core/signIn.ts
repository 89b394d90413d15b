export const LINK_MINUTES = 15;
/** Nobody's inbox is flooded, and whoever hits this has working links in it. */
export const MAX_OPEN_LINKS = 10;
export const SESSION_IDLE_DAYS = 30;

const APP_LINK = 'keygreet://sign-in?token=';

/** The address that opens the app and signs it in. */
export function appLinkFor(token: string): string {
  return APP_LINK + token;
}

/** Null for any address that is not a sign-in link. */
export function tokenInAppLink(url: string): string | null {
  return /^keygreet:\/\/sign-in\/?\?token=([\w-]+)/.exec(url)?.[1] ?? null;
}
