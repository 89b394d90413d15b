import { createContext, useContext } from 'react';
import type { CreateAxiosDefaults } from 'axios';
import type { BillingService } from './billing';
import type { CacheService } from './cache';
import type { LinksService } from './links';
import type { LocationService } from './location';
import type { PartnerMap } from './map';
import type { NotifierService } from './notifier';
import type { PushService } from './push';
import type { ScannerService } from './scanner';
import type { SecretsService } from './secrets';
import type { ShareService } from './share';

/** All that the app needs from outside itself. An entry point hands it to `App`. */
export interface Services {
  server: { baseURL: string } & Pick<CreateAxiosDefaults, 'adapter'>;
  cache: CacheService;
  links: LinksService;
  location: LocationService;
  notifier: NotifierService;
  push: PushService;
  scanner: ScannerService;
  secrets: SecretsService;
  share: ShareService;
  /** Without one, Plans says that purchases aren't available. */
  billing: BillingService | null;
  /** Without one, the app draws its own plot of pins and distance rings. */
  StreetMap: PartnerMap | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext');
  return services;
}
