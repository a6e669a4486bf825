import { randomUUID } from 'node:crypto';
import {
  assertCanAddPlace,
  chooseDefaultPlaceId,
  createNotFoundRefusal,
  type Clock,
  type ParsedRouteInput,
  type Place,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database, defineStatement } from '../database/database.ts';
import { loadGazetteer } from '../postcodes/bundled-data.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { lockCurrentUser } from '../users/lock-user.ts';
import { PlaceEntity } from './place.entity.ts';

const listStatement = defineStatement<Place>(
  'list_places',
  `SELECT id, learner_id AS "learnerId", label, address, postcode, town_id AS "townId", town,
     lat, lng, approximate, is_default AS "isDefault"
   FROM places WHERE learner_id = $1
   ORDER BY is_default DESC, created_at, id`,
);

@Injectable()
export class PlacesService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
  ) {}

  listPlaces(learnerId: string, manager?: EntityManager): Promise<Place[]> {
    return this.database.runStatement(listStatement, [learnerId], manager);
  }

  createPlace(learner: Principal, body: ParsedRouteInput<'createPlace'>['body']): Promise<Place> {
    const place: PlaceEntity = {
      ...body,
      ...loadGazetteer().locatePostcode(body),
      id: randomUUID(),
      learnerId: learner.id,
      isDefault: false,
      createdAt: this.clock.now(),
    };
    return this.database.runTransaction(async (manager) => {
      await lockCurrentUser(manager, learner);
      assertCanAddPlace(await manager.countBy(PlaceEntity, { learnerId: learner.id }));
      await manager.insert(PlaceEntity, place);
      await assignDefaultPlace(manager, learner.id, { id: place.id, isDefault: body.isDefault });
      return getOwnPlace(manager, learner.id, place.id);
    });
  }

  updatePlace(
    learner: Principal,
    id: string,
    body: ParsedRouteInput<'updatePlace'>['body'],
  ): Promise<Place> {
    return this.database.runTransaction(async (manager) => {
      await lockCurrentUser(manager, learner);
      const current = await getOwnPlace(manager, learner.id, id);
      const { label, address } = { ...current, ...body };
      const location = loadGazetteer().locateChange(current, body);
      await manager.update(PlaceEntity, id, { label, address, ...location });
      await assignDefaultPlace(manager, learner.id, { id, isDefault: body.isDefault });
      return getOwnPlace(manager, learner.id, id);
    });
  }

  deletePlace(learner: Principal, id: string): Promise<void> {
    return this.database.runTransaction(async (manager) => {
      await lockCurrentUser(manager, learner);
      const place = await getOwnPlace(manager, learner.id, id);
      await manager.delete(PlaceEntity, place.id);
      await assignDefaultPlace(manager, learner.id);
    });
  }
}

async function getOwnPlace(manager: EntityManager, learnerId: string, id: string): Promise<Place> {
  const place = await manager.findOneBy(PlaceEntity, { id, learnerId });
  if (!place) throw createNotFoundRefusal('place');
  return place;
}

async function assignDefaultPlace(
  manager: EntityManager,
  learnerId: string,
  change?: { id: string; isDefault?: boolean },
): Promise<void> {
  const places = await manager.find(PlaceEntity, {
    where: { learnerId },
    order: { createdAt: 'ASC' },
  });
  const defaultId = chooseDefaultPlaceId(places, change);
  if (!defaultId) return;
  // Two statements, because PostgreSQL checks the unique index row by row.
  await manager.update(PlaceEntity, { learnerId, isDefault: true }, { isDefault: false });
  await manager.update(PlaceEntity, defaultId, { isDefault: true });
}
