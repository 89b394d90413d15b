import type { Code } from './api/codes';
import type { Key } from './api/keys';
import type { Partner } from './api/partners';
import {
  canReplace,
  statusAt,
  type CodeStanding,
  type CodeTerms,
} from './codes';
import { freeSlots } from './verdict';

// Replies name each field, so that nothing else that is stored can get out.

export interface StoredPartner extends Omit<
  Partner,
  'freeSlots' | 'distanceKm'
> {
  held: number;
}

export interface StoredKey extends Pick<
  Key,
  'id' | 'label' | 'fobCode' | 'state'
> {
  stateSince: Date;
  dueBackAt: Date | null;
  createdAt: Date;
  homePartner: StoredPartner | null;
  currentPartner: StoredPartner | null;
}

export interface StoredCode extends CodeTerms, CodeStanding {
  id: string;
  failedAttempts: number;
}

export function presentPartner(partner: StoredPartner): Partner {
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

export function presentKey(
  key: StoredKey,
  freeKey: { id: string } | undefined,
): Key {
  return {
    id: key.id,
    label: key.label,
    fobCode: key.fobCode,
    state: key.state,
    stateSince: key.stateSince.toISOString(),
    dueBackAt: key.dueBackAt?.toISOString() ?? null,
    isFreeKey: key.id === freeKey?.id,
    createdAt: key.createdAt.toISOString(),
    homePartner: key.homePartner && presentPartner(key.homePartner),
    currentPartner: key.currentPartner && presentPartner(key.currentPartner),
  };
}

export function presentCode(code: StoredCode, now: Date): Code {
  const status = statusAt(code, now);
  if (status === 'dormant') throw new Error('A dormant code is never shown');
  return {
    id: code.id,
    type: code.type,
    status,
    validFrom: code.validFrom.toISOString(),
    expiresAt: code.expiresAt.toISOString(),
    allowReturn: code.allowReturn,
    recipientNickname: code.recipientNickname,
    failedAttempts: code.failedAttempts,
    parentCodeId: code.parentCodeId,
    canReplace: canReplace(code, now),
  };
}
