import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

export const TAGS = [
  'Account',
  'Keys',
  'Key',
  'Movements',
  'Partners',
  'Plan',
  'Shelf',
] as const;

/** Each file beside this one adds a subject's endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
