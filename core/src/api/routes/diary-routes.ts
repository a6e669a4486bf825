import type { RouteTable } from '../route-definition.ts';
import { dashboardSchema } from '../schemas/dashboard.ts';
import {
  blockBodySchema,
  blockSchema,
  cancelClashesBodySchema,
  diaryQuerySchema,
  diaryWeekSchema,
  savedBlockSchema,
  blockOccurrenceBodySchema,
} from '../schemas/diary.ts';
import { idParamsSchema } from '../schemas/fields.ts';

export const diaryRoutes = {
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    access: 'instructor',
    summary: 'Get open requests and the lessons of today',
    response: dashboardSchema,
  },
  getDiary: {
    method: 'GET',
    path: '/diary',
    access: 'instructor',
    summary: 'Get one week of lessons, requests, blocks and hours',
    query: diaryQuerySchema,
    response: diaryWeekSchema,
  },
  createBlock: {
    method: 'POST',
    path: '/blocks',
    access: 'instructor',
    summary: 'Block time, once or weekly',
    body: blockBodySchema,
    response: savedBlockSchema,
  },
  getBlock: {
    method: 'GET',
    path: '/blocks/:id',
    access: 'instructor',
    summary: 'Get a block and the bookings that it overlaps',
    params: idParamsSchema,
    response: savedBlockSchema,
  },
  updateBlock: {
    method: 'PUT',
    path: '/blocks/:id',
    access: 'instructor',
    summary: 'Replace a block',
    params: idParamsSchema,
    body: blockBodySchema,
    response: savedBlockSchema,
  },
  deleteBlock: {
    method: 'DELETE',
    path: '/blocks/:id',
    access: 'instructor',
    summary: 'Delete a block and all its occurrences',
    params: idParamsSchema,
  },
  skipBlockOccurrence: {
    method: 'POST',
    path: '/blocks/:id/skip',
    access: 'instructor',
    summary: 'Skip one occurrence of a weekly block',
    params: idParamsSchema,
    body: blockOccurrenceBodySchema,
    response: blockSchema,
  },
  restoreBlockOccurrence: {
    method: 'POST',
    path: '/blocks/:id/restore',
    access: 'instructor',
    summary: 'Restore a skipped occurrence of a weekly block',
    params: idParamsSchema,
    body: blockOccurrenceBodySchema,
    response: savedBlockSchema,
  },
  cancelBlockClashes: {
    method: 'POST',
    path: '/blocks/:id/cancel-clashes',
    access: 'instructor',
    summary: 'Cancel or decline the listed bookings that overlap a block',
    params: idParamsSchema,
    body: cancelClashesBodySchema,
    response: savedBlockSchema,
  },
} as const satisfies RouteTable;
