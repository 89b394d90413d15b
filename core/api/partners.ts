import { z } from 'zod';
import { id, line, numberText } from './fields';

export const DEFAULT_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 100;
export const MAX_PARTNERS_LISTED = 100;

export const partnerSchema = z
  .object({
    id,
    name: z.string(),
    city: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    hours: z.string(),
    timeZone: z.string(),
    active: z.boolean(),
    capacity: z.int(),
    freeSlots: z.int(),
    distanceKm: z.number().optional(),
  })
  .meta({ id: 'Partner' });
export type Partner = z.infer<typeof partnerSchema>;

export const partnerListSchema = z.object({ partners: z.array(partnerSchema) });

export const businessName = line(80).min(1, 'Enter the business’s name');
export const city = line(80).min(1, 'Enter a city');
export const openingHours = line(200).min(1, 'Enter the opening hours');
export const latitude = numberText(-90, 90);
export const longitude = numberText(-180, 180);

export type PartnerSearch =
  | { city: string }
  | { lat: number; lng: number; radius: number };

export const partnerSearchSchema = z
  .object({
    lat: latitude.optional(),
    lng: longitude.optional(),
    radius: numberText(0.01, MAX_RADIUS_KM).default(DEFAULT_RADIUS_KM),
    city: city.optional(),
  })
  .transform((query, context): PartnerSearch => {
    const { lat, lng, radius } = query;
    if (query.city !== undefined) return { city: query.city };
    if (lat !== undefined && lng !== undefined) return { lat, lng, radius };
    context.addIssue({
      code: 'custom',
      path: [lat === undefined ? 'lat' : 'lng'],
      message: 'Give both lat and lng, or a city',
    });
    return z.NEVER;
  });
