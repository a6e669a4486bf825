import type { RouteTable } from '../route-definition.ts';
import { createListSchema, idParamsSchema } from '../schemas/fields.ts';
import {
  availabilityBodySchema,
  instructorProfileSchema,
  updateInstructorBodySchema,
} from '../schemas/instructor-profile.ts';
import {
  publicInstructorSchema,
  searchQuerySchema,
  searchResultSchema,
  slotsQuerySchema,
  slotsSchema,
} from '../schemas/search.ts';
import { badgeLinkParamsSchema, uploadQuerySchema, uploadSchema } from '../schemas/uploads.ts';

export const instructorRoutes = {
  getInstructorProfile: {
    method: 'GET',
    path: '/me/instructor',
    access: 'instructor',
    summary: 'Get the own profile and its verification state',
    response: instructorProfileSchema,
  },
  updateInstructorProfile: {
    method: 'PATCH',
    path: '/me/instructor',
    access: 'instructor',
    summary: 'Update any editable profile fields',
    body: updateInstructorBodySchema,
    response: instructorProfileSchema,
  },
  setAvailability: {
    method: 'PUT',
    path: '/me/availability',
    access: 'instructor',
    summary: 'Replace the weekly hours',
    body: availabilityBodySchema,
    response: instructorProfileSchema,
  },
  submitInstructorProfile: {
    method: 'POST',
    path: '/me/instructor/submit',
    access: 'instructor',
    summary: 'Submit the name and badge for review',
    response: instructorProfileSchema,
  },
  createUpload: {
    method: 'POST',
    path: '/uploads',
    access: 'instructor',
    summary: 'Upload a JPEG, PNG or WebP image as the multipart field "file"',
    query: uploadQuerySchema,
    response: uploadSchema,
  },
  getPhoto: {
    method: 'GET',
    path: '/uploads/photos/:id',
    access: 'public',
    summary: 'Get a profile photo',
    params: idParamsSchema,
  },
  getBadgeImage: {
    method: 'GET',
    path: '/uploads/badges/:id',
    access: 'user',
    summary: 'Get an own badge photo',
    params: idParamsSchema,
  },
  getBadgeImageForReview: {
    method: 'GET',
    path: '/review/badges/:token',
    access: 'public',
    summary: 'Get the badge photo of a pending submission by its secret link',
    params: badgeLinkParamsSchema,
  },
  searchInstructors: {
    method: 'GET',
    path: '/instructors',
    access: 'user',
    summary: 'Search bookable instructors around a position',
    query: searchQuerySchema,
    response: createListSchema(searchResultSchema),
  },
  getInstructor: {
    method: 'GET',
    path: '/instructors/:id',
    access: 'user',
    summary: 'Get the public profile of a bookable instructor',
    params: idParamsSchema,
    response: publicInstructorSchema,
  },
  listSlots: {
    method: 'GET',
    path: '/instructors/:id/slots',
    access: 'user',
    summary: 'List free start times',
    params: idParamsSchema,
    query: slotsQuerySchema,
    response: slotsSchema,
  },
} as const satisfies RouteTable;
