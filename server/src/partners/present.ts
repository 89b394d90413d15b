import type { Partner as PartnerReply } from '../../../core/api/partners';
import { freeSlots } from '../../../core/verdict';
import type { Partner } from '../db/models';

export function presentPartner(partner: Partner): PartnerReply {
  return {
    id: partner.id,
    name: partner.name,
    city: partner.city,
    address: partner.address,
    lat: partner.lat,
    lng: partner.lng,
    hours: partner.hours,
    timeZone: partner.timeZone,
    active: partner.active,
    capacity: partner.capacity,
    freeSlots: freeSlots(partner),
  };
}
