import type { RouteTable } from '../route-definition.ts';
import { createListSchema, idParamsSchema } from '../schemas/fields.ts';
import {
  placeBodySchema,
  placeSchema,
  postcodeLocationSchema,
  postcodeParamsSchema,
  townQuerySchema,
  townSchema,
} from '../schemas/places.ts';

export const placeRoutes = {
  lookUpPostcode: {
    method: 'GET',
    path: '/postcodes/:postcode',
    access: 'user',
    summary: 'Get the position of a postcode; 404 if its outcode is unknown',
    params: postcodeParamsSchema,
    response: postcodeLocationSchema,
  },
  searchTowns: {
    method: 'GET',
    path: '/towns',
    access: 'user',
    summary: 'Find towns by name',
    query: townQuerySchema,
    response: createListSchema(townSchema),
  },
  listPlaces: {
    method: 'GET',
    path: '/places',
    access: 'learner',
    summary: 'List pickup places, the default first',
    response: createListSchema(placeSchema),
  },
  createPlace: {
    method: 'POST',
    path: '/places',
    access: 'learner',
    summary: 'Add a pickup place',
    body: placeBodySchema,
    response: placeSchema,
  },
  updatePlace: {
    method: 'PATCH',
    path: '/places/:id',
    access: 'learner',
    summary: 'Update a pickup place',
    params: idParamsSchema,
    body: placeBodySchema.partial(),
    response: placeSchema,
  },
  deletePlace: {
    method: 'DELETE',
    path: '/places/:id',
    access: 'learner',
    summary: 'Delete a pickup place',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
