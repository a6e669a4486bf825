import type { Handlers } from '../handler-types.ts';
import { accountHandlers } from './account.ts';
import { authHandlers } from './auth.ts';
import { bookingHandlers } from './bookings.ts';
import { diaryHandlers } from './diary.ts';
import { packageHandlers } from './packages.ts';
import { placeHandlers } from './places.ts';
import { profileHandlers } from './profile.ts';
import { progressHandlers } from './progress.ts';
import { reviewHandlers } from './reviews.ts';
import { searchHandlers } from './search.ts';
import { uploadHandlers } from './uploads.ts';

/** A route that has no handler is a type error here. */
export const handlers: Handlers = {
  ...accountHandlers,
  ...authHandlers,
  ...bookingHandlers,
  ...diaryHandlers,
  ...packageHandlers,
  ...placeHandlers,
  ...profileHandlers,
  ...progressHandlers,
  ...reviewHandlers,
  ...searchHandlers,
  ...uploadHandlers,
  getHealth: () => ({ status: 'ok', stuckJobCount: 0, isRelayingEvents: true }),
  openApp: () =>
    new Response('<a href="kerbside://">Open Kerbside</a>', {
      headers: { 'content-type': 'text/html' },
    }),
  openBooking: ({ params }) =>
    new Response(`<a href="kerbside://bookings/${params.id}">Open Kerbside</a>`, {
      headers: { 'content-type': 'text/html' },
    }),
};
