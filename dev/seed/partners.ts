import type { CreationAttributes } from 'sequelize';
import { Partner } from '../../server/src/db/models';

const lisboa = { city: 'Lisboa', timeZone: 'Europe/Lisbon' };
const praha = { city: 'Praha', timeZone: 'Europe/Prague' };
const tromso = { city: 'Tromsø', timeZone: 'Europe/Oslo' };
const montreal = { city: 'Montreal', timeZone: 'America/Toronto' };

/** Every business here is made up. */
const SHOPS = {
  aurora: {
    ...lisboa,
    name: 'Café Aurora',
    address: 'Rua das Flores 12',
    hours: 'Daily 07:30–23:00',
    lat: 38.7172,
    lng: -9.1424,
    capacity: 30,
  },
  norte: {
    ...lisboa,
    name: 'Lavandaria Norte',
    address: 'Rua dos Anjos 58',
    hours: 'Mon–Sat 09:00–20:00',
    lat: 38.7242,
    lng: -9.1301,
    capacity: 10,
  },
  quiosque: {
    ...lisboa,
    name: 'Quiosque do Rio',
    address: 'Cais da Viscondessa 3',
    hours: 'Open 24 hours',
    lat: 38.7042,
    lng: -9.1602,
    capacity: 4,
  },
  mercearia: {
    ...lisboa,
    name: 'Mercearia das Avenidas',
    address: 'Avenida de Roma 41',
    hours: 'Mon–Fri 08:00–21:00; Sat 09:00–14:00',
    lat: 38.7463,
    lng: -9.1398,
    capacity: 21,
  },
  trafika: {
    ...praha,
    name: 'Trafika U Klíče',
    address: 'Vodičkova 17',
    hours: 'Daily 06:00–22:00',
    lat: 50.0803,
    lng: 14.4229,
    capacity: 25,
  },
  pekarna: {
    ...praha,
    name: 'Pekárna Na Rohu',
    address: 'Korunní 64',
    hours: 'Mon–Sat 07:00–19:00',
    lat: 50.0753,
    lng: 14.4482,
    capacity: 12,
  },
  nordlys: {
    ...tromso,
    name: 'Nordlys Kiosk',
    address: 'Storgata 71',
    hours: 'Daily 08:00–23:00',
    lat: 69.6509,
    lng: 18.9574,
    capacity: 16,
  },
  depanneur: {
    ...montreal,
    name: 'Dépanneur du Parc',
    address: '4410 avenue du Parc',
    hours: 'Daily 07:00–23:00',
    lat: 45.5181,
    lng: -73.5902,
    capacity: 20,
  },
} satisfies Record<string, CreationAttributes<Partner>>;

export type Shop = keyof typeof SHOPS;

export async function seededPartner(shop: Shop): Promise<Partner> {
  const [partner] = await Partner.findOrCreate({
    where: { name: SHOPS[shop].name },
    defaults: SHOPS[shop],
  });
  return partner;
}

export async function seedPartners(): Promise<void> {
  for (const shop of Object.keys(SHOPS) as Shop[]) await seededPartner(shop);
}
