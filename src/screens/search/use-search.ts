import { SEARCH_RADII_KM, type Place, type SearchResult, type SearchSort } from '@kerbside/core';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { useInstructorSearch } from '@/api/instructors';
import { usePlaces } from '@/api/places';
import { getInstructorHref } from '@/screens/instructor/instructor-href';

import type { SearchFilters } from './search-options';
import { resolveOrigin, type SearchOrigin } from './search-origin';

const [INITIAL_RADIUS_KM] = SEARCH_RADII_KM;

export interface Search {
  places: UseQueryResult<Place[]>;
  results: UseInfiniteQueryResult<SearchResult[]>;
  origin: SearchOrigin | null;
  setOrigin: (origin: SearchOrigin) => void;
  filters: SearchFilters;
  setFilters: (filters: SearchFilters) => void;
  sort: SearchSort;
  setSort: (sort: SearchSort) => void;
  radiusKm: number;
  /** Undefined at the widest radius. */
  widerRadiusKm: number | undefined;
  setRadiusKm: (radiusKm: number) => void;
  /** Carries the place and the gearbox of the search towards Booking. */
  openInstructor: (id: string) => void;
}

export function useSearch(): Search {
  const places = usePlaces();
  const [chosenOrigin, setChosenOrigin] = useState<SearchOrigin | null>(null);
  const [filters, setFilters] = useState<SearchFilters>({});
  const [sort, setSort] = useState<SearchSort>('distance');
  const [radiusKm, setRadiusKm] = useState<number>(INITIAL_RADIUS_KM);

  const origin = resolveOrigin(chosenOrigin, places.data ?? []);
  const results = useInstructorSearch(
    origin && { lat: origin.lat, lng: origin.lng, radiusKm, sort, ...filters },
  );

  return {
    places,
    results,
    origin,
    setOrigin: (nextOrigin) => {
      setChosenOrigin(nextOrigin);
      setRadiusKm(INITIAL_RADIUS_KM);
    },
    filters,
    setFilters,
    sort,
    setSort,
    radiusKm,
    widerRadiusKm: SEARCH_RADII_KM.find((stepKm) => stepKm > radiusKm),
    setRadiusKm,
    openInstructor: (id) =>
      router.navigate(
        getInstructorHref(id, { placeId: origin?.placeId, gearbox: filters.gearbox }),
      ),
  };
}
