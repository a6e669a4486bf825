import { randomUUID } from 'node:crypto';
import { assertCanAddPlace, chooseDefaultPlaceId, type Place } from '@kerbside/core';
import { gazetteer } from '../gazetteer.ts';
import type { Handlers, UserContext } from '../handler-types.ts';
import type { Store } from '../store.ts';

function assignDefaultPlace(
  { store, user }: UserContext,
  change?: { id: string; isDefault?: boolean },
): void {
  const places = store.places.listRows({ learnerId: user.id });
  const defaultId = chooseDefaultPlaceId(places, change);
  for (const place of places) place.isDefault = place.id === defaultId;
}

export function listPlaces(store: Store, learnerId: string): Place[] {
  return store.places
    .listRows({ learnerId })
    .sort((left, right) => Number(right.isDefault) - Number(left.isDefault));
}

export const placeHandlers = {
  lookUpPostcode: ({ params }) => gazetteer.lookUpPostcode(params.postcode),

  searchTowns: ({ query }) => ({ items: gazetteer.searchTowns(query.q), nextCursor: null }),

  listPlaces: ({ store, user }) => ({ items: listPlaces(store, user.id), nextCursor: null }),

  createPlace(context) {
    const { store, user, body } = context;
    const location = gazetteer.locatePostcode(body);
    assertCanAddPlace(store.places.listRows({ learnerId: user.id }).length);
    const id = randomUUID();
    store.places.saveRow({ ...body, ...location, id, learnerId: user.id, isDefault: false });
    assignDefaultPlace(context, { id, isDefault: body.isDefault });
    return store.places.getRow({ id });
  },

  updatePlace(context) {
    const {
      store,
      user,
      params: { id },
      body,
    } = context;
    const current = store.places.getRow({ id, learnerId: user.id });
    const { label, address } = { ...current, ...body };
    store.places.saveRow({ ...current, label, address, ...gazetteer.locateChange(current, body) });
    assignDefaultPlace(context, { id, isDefault: body.isDefault });
    return store.places.getRow({ id });
  },

  deletePlace(context) {
    const { store, user, params } = context;
    const { id } = store.places.getRow({ id: params.id, learnerId: user.id });
    store.places.deleteRows({ id });
    assignDefaultPlace(context);
  },
} satisfies Partial<Handlers>;
