import type { Place } from '../api/schemas/places.ts';
import { LIMITS } from '../limits.ts';
import { Refusal } from '../refusal.ts';

export function assertCanAddPlace(placeCount: number): void {
  if (placeCount < LIMITS.placeCount) return;
  const message = `You can save up to ${LIMITS.placeCount} places. Delete one first.`;
  throw new Refusal('invalid_state', message);
}

/**
 * Returns the id of the default place after a change; a learner with any places has exactly one.
 * `places` is ordered oldest first and still carries the previous `isDefault` flags.
 */
export function chooseDefaultPlaceId(
  places: readonly Pick<Place, 'id' | 'isDefault'>[],
  change?: { id: string; isDefault?: boolean },
): string | undefined {
  if (change?.isDefault) return change.id;
  const demotedId = change?.isDefault === false ? change.id : undefined;
  const candidates = places.filter(({ id }) => id !== demotedId);
  return (candidates.find(({ isDefault }) => isDefault) ?? candidates[0] ?? places[0])?.id;
}
