import { LIMITS } from '@kerbside/core';
import { beforeEach, describe, expect, test } from 'vitest';
import type { TestLearner } from '../../test/factories.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();
const UNI = { label: 'Uni', address: 'Parkinson Building', postcode: 'LS2 9JT' };
const BELFAST = { ...UNI, postcode: 'BT7 1NN', townId: 'belfast-northern-ireland' };

let learner: TestLearner;
beforeEach(async () => {
  learner = await server.createLearner();
  server.clock.advanceTime(1000);
});

const createPlace = (overrides = {}) =>
  learner.api.callRoute('createPlace', { body: { ...UNI, ...overrides } });
const updatePlace = (id: string, body: object) =>
  learner.api.sendRequest('updatePlace', { params: { id }, body });
const deletePlace = (id: string) => learner.api.callRoute('deletePlace', { params: { id } });
const listPlaces = async () => (await learner.api.callRoute('listPlaces')).items;

async function listDefaultLabels() {
  return (await listPlaces()).filter(({ isDefault }) => isDefault).map(({ label }) => label);
}

describe('position', () => {
  test('comes from the normalised postcode', async () => {
    expect(await createPlace({ postcode: 'ls29jt' })).toMatchObject({
      postcode: 'LS2 9JT',
      lat: expect.closeTo(53.808, 2),
      approximate: false,
      town: 'Leeds',
    });
  });

  test('comes from the chosen town for an unknown outcode', async () => {
    expect(await createPlace(BELFAST)).toMatchObject({
      ...BELFAST,
      lat: 54.597,
      approximate: true,
      town: 'Belfast',
    });
  });

  test('ignores a town when the postcode is known', async () => {
    expect(await createPlace({ townId: BELFAST.townId })).toMatchObject({
      townId: null,
      town: 'Leeds',
    });
  });

  test.each([
    [undefined, 'postcode'],
    ['atlantis', 'townId'],
  ])('an unknown outcode with townId %s is refused on %s', async (townId, field) => {
    const response = await learner.api.sendRequest('createPlace', { body: { ...BELFAST, townId } });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  test('follows an edited postcode', async () => {
    const { body } = await updatePlace(learner.placeId, { postcode: 'EH99 1SP' });

    expect(body).toMatchObject({ label: 'Home', lat: expect.closeTo(55.952, 2) });
  });

  test('keeps the chosen town when only the label changes', async () => {
    const place = await createPlace(BELFAST);

    expect((await updatePlace(place.id, { label: 'Work' })).body).toEqual({
      ...place,
      label: 'Work',
    });
  });

  test('asks for the town again when the postcode changes', async () => {
    const place = await createPlace(BELFAST);

    expect(await updatePlace(place.id, { postcode: 'BT48 6DQ' })).toMatchObject({
      status: 400,
      body: { field: 'postcode' },
    });
  });
});

describe('the default place', () => {
  test('is the first place added', async () => {
    await deletePlace(learner.placeId);

    expect(await createPlace({ isDefault: false })).toMatchObject({ isDefault: true });
  });

  test('is unchanged by adding another', async () => {
    await createPlace();

    expect(await listDefaultLabels()).toEqual(['Home']);
  });

  test('moves on request and is listed first', async () => {
    await updatePlace((await createPlace()).id, { isDefault: true });

    expect(await listPlaces()).toMatchObject([
      { label: 'Uni', isDefault: true },
      { label: 'Home', isDefault: false },
    ]);
  });

  test('passes to another place when switched off', async () => {
    await createPlace();
    await updatePlace(learner.placeId, { isDefault: false });

    expect(await listDefaultLabels()).toEqual(['Uni']);
  });

  test('passes to another place when deleted', async () => {
    await createPlace();
    await deletePlace(learner.placeId);

    expect(await listDefaultLabels()).toEqual(['Uni']);
  });

  test('stays unique under concurrent requests', async () => {
    await Promise.all(['A', 'B', 'C', 'D'].map((label) => createPlace({ label, isDefault: true })));

    expect(await listDefaultLabels()).toHaveLength(1);
  });
});

test('deleting the only place leaves an empty list', async () => {
  await deletePlace(learner.placeId);

  expect(await listPlaces()).toEqual([]);
});

test('the place limit holds under concurrent requests', async () => {
  const responses = await Promise.all(
    Array.from({ length: LIMITS.placeCount }, () =>
      learner.api.sendRequest('createPlace', { body: UNI }),
    ),
  );

  expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
  expect(await listPlaces()).toHaveLength(LIMITS.placeCount);
});

test.each(['updatePlace', 'deletePlace'] as const)(
  "%s responds 404 for another learner's place",
  async (route) => {
    const { placeId } = await server.createLearner();

    expect((await learner.api.sendRequest(route, { params: { id: placeId } })).status).toBe(404);
  },
);
