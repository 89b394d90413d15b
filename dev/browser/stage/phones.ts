import type { StandInPhone } from '../../standIns/phone';

export const SIDES = ['Owner', 'Counter'] as const;
export type Side = (typeof SIDES)[number];

export type Phones = Record<Side, StandInPhone>;

/** Opens a sign-in link on that side's phone, and brings the phone into view. */
export type OpenLink = (side: Side, token: string) => void;

export const phoneName = (side: Side): string => `${side}’s phone`;
