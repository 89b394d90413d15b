import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import {
  city as citySchema,
  DEFAULT_RADIUS_KM,
  type Partner,
  type PartnerSearch,
} from '../../../core/api/partners';
import { useRemote, type Remote } from '../../hooks/useRemote';
import { useSearchPartnersQuery } from '../../store/api/partners';
import { useLocation, type PhoneLocation } from './useLocation';

const TYPING_PAUSE_MS = 250;

export interface Search extends Pick<PhoneLocation, 'openSettings'> {
  byCity: boolean;
  /** Why searching by city has taken over. */
  locationProblem: 'denied' | 'unavailable' | null;
  searchByCity: () => void;
  searchNearby: () => void;
  radius: number;
  setRadius: (km: number) => void;
  typed: string;
  typedError: string | undefined;
  setTyped: (text: string) => void;
  /** Null until there is a place to search: the phone's, or a city. */
  query: PartnerSearch | null;
  /** Never the answer to an earlier query. */
  results: Remote<Partner[]>;
}

export function usePartnerSearch(): Search {
  const { fix, locateAgain, openSettings } = useLocation();
  const [cityChosen, setCityChosen] = useState(false);
  const [radius, setRadius] = useState(DEFAULT_RADIUS_KM);
  const [typed, setTyped] = useState('');

  const locationProblem = fix && fix.outcome !== 'found' ? fix.outcome : null;
  const byCity = cityChosen || locationProblem !== null;

  const { data: city, error } = citySchema.safeParse(typed);
  const [settledCity] = useDebounce(city, TYPING_PAUSE_MS);
  const typing = byCity && city !== settledCity;

  const inCity = city ? { city } : null;
  const nearby = fix?.outcome === 'found' ? { ...fix.point, radius } : null;
  const query = byCity ? inCity : nearby;
  const results = useRemote(
    useSearchPartnersQuery(query && !typing ? query : skipToken),
  );

  return {
    byCity,
    locationProblem,
    openSettings,
    searchByCity: () => setCityChosen(true),
    searchNearby() {
      setCityChosen(false);
      locateAgain();
    },
    radius,
    setRadius,
    typed,
    typedError: typed.trim() ? error?.issues[0]?.message : undefined,
    setTyped,
    query,
    results,
  };
}
