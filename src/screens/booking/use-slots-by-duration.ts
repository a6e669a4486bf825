import type { LessonDuration } from '@kerbside/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSlots } from '@/api/instructors';

export type SlotsByDuration = Record<LessonDuration, UseQueryResult<string[]>>;

/** Loads every length and week at once, so that changing either needs no request. */
export function useSlotsByDuration(instructorId: string): SlotsByDuration {
  return {
    60: useSlots({ instructorId, durationMin: 60 }),
    90: useSlots({ instructorId, durationMin: 90 }),
    120: useSlots({ instructorId, durationMin: 120 }),
  };
}
