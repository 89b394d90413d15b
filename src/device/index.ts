import type { Services } from '../services';
import { createEncryptedCache } from './cache';
import { keychain } from './keychain';
import { createLinks } from './links';
import { location } from './location';
import { createNotifier } from './notifier';
import { createSocketPush } from './push';
import { scanner } from './scanner';
import { share } from './share';

/** What every phone build has. Billing and the street map depend on the build. */
export function createPhoneServices(
  baseURL: string,
): Omit<Services, 'billing' | 'StreetMap'> {
  return {
    server: { baseURL },
    cache: createEncryptedCache(),
    links: createLinks(),
    location,
    notifier: createNotifier(),
    push: createSocketPush(baseURL),
    scanner,
    secrets: keychain,
    share,
  };
}
