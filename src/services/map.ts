import type { ComponentType } from 'react';
import type { Partner } from '../../core/api/partners';
import type { Point } from '../../core/geo';

export interface PartnerMapProps {
  centre: Point;
  /** True when the centre is where the phone is, not the middle of a city. */
  centredOnUser: boolean;
  radiusKm: number;
  partners: Partner[];
  selectedId: string | null;
  onSelect: (partnerId: string) => void;
}

/** Draws partners as pins. It fills its parent. */
export type PartnerMap = ComponentType<PartnerMapProps>;
