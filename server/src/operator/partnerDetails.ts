import { Option } from 'commander';
import type { z } from 'zod';
import { line, text, wholeNumberText } from '../../../core/api/fields';
import {
  businessName,
  city,
  latitude,
  longitude,
  openingHours,
  type Partner,
} from '../../../core/api/partners';
import { readAs } from './input';
import { facts } from './output';
import { typedTimeZone } from './timeZone';

const option = (flags: string, help: string, schema: z.ZodType): Option =>
  new Option(flags, help).argParser(readAs(schema));

/** As pasted from a map: perhaps with a typographic minus, or the pair's comma. */
const degrees = text().overwrite((typed) =>
  typed.replace('\u2212', '-').replace(/,\s*$/, ''),
);

/** What an application has already said. */
export const businessOptions = (): Option[] => [
  option('--name <name>', 'the name over the door', businessName),
  option('--city <city>', 'the city, as owners will search for it', city),
  option(
    '--hours <hours>',
    'opening hours, like "Mon–Sat 08:00–20:00"',
    openingHours,
  ),
];

export const premisesOptions = (): Option[] => [
  option(
    '--address <address>',
    'street and number',
    line(200).min(1, 'Enter an address'),
  ),
  option(
    '--lat <degrees>',
    'latitude, negative in the south',
    degrees.pipe(latitude),
  ),
  option(
    '--lng <degrees>',
    'longitude, negative in the west',
    degrees.pipe(longitude),
  ),
  option('--time-zone <zone>', 'IANA name, like Europe/Lisbon', typedTimeZone),
  option(
    '--capacity <keys>',
    'how many keys it can hold',
    wholeNumberText(0, 1_000_000),
  ),
];

export const slotsOf = ({ freeSlots, capacity }: Partner): string =>
  `${freeSlots} of ${capacity}`;

export function partnerFacts(partner: Partner): string {
  return facts({
    Id: partner.id,
    Name: partner.name,
    Address: `${partner.address}, ${partner.city}`,
    Position: `${partner.lat}, ${partner.lng}`,
    Hours: partner.hours,
    'Time zone': partner.timeZone,
    'Free slots': slotsOf(partner),
    Active: partner.active ? 'yes' : 'no: it only hands out the keys it holds',
  });
}
