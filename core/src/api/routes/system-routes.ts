import { z } from 'zod';
import type { RouteTable } from '../route-definition.ts';
import { idParamsSchema } from '../schemas/fields.ts';

export const systemRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Respond 200 when ready to serve, otherwise 503',
    response: z.looseObject({ status: z.string() }),
  },
  openApp: {
    method: 'GET',
    path: '/open',
    access: 'public',
    summary: 'Get the page behind the links of account emails, which opens the app',
  },
  openBooking: {
    method: 'GET',
    path: '/open/bookings/:id',
    access: 'public',
    summary: 'Get the page behind email links, which opens the booking in the app',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
