import type { Services } from '../../src/services';
import type { PushService } from '../../src/services/push';
import { createBilling, type StandInBilling } from './billing';
import { createCache } from './cache';
import { createLinks, type StandInLinks } from './links';
import { createLocation, type StandInLocation } from './location';
import { pushCutBy, serverCutBy } from './network';
import { createNotifier, type StandInNotifier } from './notifier';
import { createFakePush, type FakePush } from './push';
import { createScanner, type StandInScanner } from './scanner';
import { createSecrets } from './secrets';
import { createShare, type StandInShare } from './share';
import { createCell, type Cell } from './signals';
import { createMemoryStorage, folderIn, type KeyValueStorage } from './storage';

interface PhoneParts {
  server: Services['server'];
  /** A real line, in place of the fake. */
  push?: PushService;
  /**
   * Holds `cache/…`, `keychain/…` and `appStore/…`. A second phone on the same
   * storage is a cold start; without `cache/…` it is a reinstall.
   */
  storage?: KeyValueStorage;
}

/** `services` goes to the app. The rest plays the world around the phone. */
export interface StandInPhone {
  services: Services;
  offline: Cell<boolean>;
  billing: StandInBilling;
  links: StandInLinks;
  location: StandInLocation;
  notifier: StandInNotifier;
  push: FakePush;
  scanner: StandInScanner;
  share: StandInShare;
}

export function createStandInPhone({
  server,
  push,
  storage = createMemoryStorage(),
}: PhoneParts): StandInPhone {
  const phone = {
    offline: createCell(false),
    billing: createBilling(folderIn(storage, 'appStore')),
    links: createLinks(),
    location: createLocation(),
    notifier: createNotifier(),
    push: createFakePush(),
    scanner: createScanner(),
    share: createShare(),
  };
  return {
    ...phone,
    services: {
      server: serverCutBy(phone.offline, server),
      push: pushCutBy(phone.offline, push ?? phone.push.service),
      cache: createCache(folderIn(storage, 'cache')),
      secrets: createSecrets(folderIn(storage, 'keychain')),
      billing: phone.billing.service,
      links: phone.links.service,
      location: phone.location.service,
      notifier: phone.notifier.service,
      scanner: phone.scanner.service,
      share: phone.share.service,
      StreetMap: null,
    },
  };
}
