import {
  postcodeSchema,
  townQuerySchema,
  type Place,
  type PostcodeLocation,
  type Town,
} from '@kerbside/core';
import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';

import { selectItems } from './query-options';
import { useApiQuery } from './use-api-query';

/** The learner's pickup places, the default first. */
export function usePlaces(): UseQueryResult<Place[]> {
  return useApiQuery('listPlaces', {}, { select: selectItems });
}

/** Idle until `text` is a complete postcode. */
export function usePostcodeLookup(text: string): UseQueryResult<PostcodeLocation> {
  const postcode = postcodeSchema.safeParse(text).data;
  return useApiQuery('lookUpPostcode', postcode ? { params: { postcode } } : skipToken, {
    staleTime: Infinity,
  });
}

export function useTownSearch(text: string): UseQueryResult<Town[]> {
  const query = townQuerySchema.safeParse({ q: text }).data;
  return useApiQuery('searchTowns', query ? { query } : skipToken, {
    select: selectItems,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
