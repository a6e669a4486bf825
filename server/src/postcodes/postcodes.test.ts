import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

async function lookUpPostcode(postcode: string) {
  const { api } = await server.createLearner();
  return api.sendRequest('lookUpPostcode', { params: { postcode } });
}

test.each(['LS1 4DY', 'ls14dy', ' Ls1  4dy ', 'LS1\u00a04DY'])(
  '"%s" is LS1 4DY in Leeds',
  async (postcode) => {
    expect((await lookUpPostcode(postcode)).body).toEqual({
      postcode: 'LS1 4DY',
      lat: expect.closeTo(53.795, 2),
      lng: expect.closeTo(-1.548, 2),
      approximate: false,
      town: 'Leeds',
    });
  },
);

test('an unlisted postcode in a known outcode is approximate', async () => {
  expect((await lookUpPostcode('LS1 0ZZ')).body).toMatchObject({
    postcode: 'LS1 0ZZ',
    approximate: true,
    town: 'Leeds',
  });
});

test('an unknown outcode responds 404 and points to the town picker', async () => {
  expect(await lookUpPostcode('BT1 5GS')).toMatchObject({
    status: 404,
    body: { field: 'postcode', message: expect.stringContaining('nearest town') },
  });
});

test.each(['LS6', 'Leeds', '90210'])('"%s" is refused as malformed', async (postcode) => {
  expect(await lookUpPostcode(postcode)).toMatchObject({
    status: 400,
    body: { message: 'Enter a full postcode, like LS6 3HN' },
  });
});

test('town search returns ids and positions', async () => {
  const { api } = await server.createLearner();

  expect((await api.callRoute('searchTowns', { query: { q: 'belfa' } })).items).toEqual([
    {
      townId: 'belfast-northern-ireland',
      name: 'Belfast',
      region: 'Northern Ireland',
      lat: 54.597,
      lng: -5.925,
    },
  ]);
});
