import type { RouteTable } from '../route-definition.ts';
import { createListSchema, idParamsSchema } from '../schemas/fields.ts';
import {
  progressSchema,
  recordProgressBodySchema,
  studentDetailSchema,
  studentSchema,
  studentsQuerySchema,
} from '../schemas/progress.ts';

export const progressRoutes = {
  getProgress: {
    method: 'GET',
    path: '/progress',
    access: 'learner',
    summary: 'Get ratings, notes and lessons across all instructors',
    response: progressSchema,
  },
  listStudents: {
    method: 'GET',
    path: '/students',
    access: 'instructor',
    summary: 'List students by next lesson, then by most recent lesson',
    query: studentsQuerySchema,
    response: createListSchema(studentSchema),
  },
  getStudent: {
    method: 'GET',
    path: '/students/:id',
    access: 'instructor',
    summary: 'Get a student with ratings, notes and lessons',
    params: idParamsSchema,
    response: studentDetailSchema,
  },
  recordProgress: {
    method: 'POST',
    path: '/students/:id/progress',
    access: 'instructor',
    summary: 'Rate skills and add a note',
    params: idParamsSchema,
    body: recordProgressBodySchema,
    response: studentDetailSchema,
  },
} as const satisfies RouteTable;
