import type { z } from 'zod';
import { accountRoutes } from './routes/account-routes.ts';
import { bookingRoutes } from './routes/booking-routes.ts';
import { diaryRoutes } from './routes/diary-routes.ts';
import { instructorRoutes } from './routes/instructor-routes.ts';
import { placeRoutes } from './routes/place-routes.ts';
import { progressRoutes } from './routes/progress-routes.ts';
import { reviewRoutes } from './routes/review-routes.ts';
import { systemRoutes } from './routes/system-routes.ts';

/** The HTTP API. The server, the app's client and the OpenAPI document all derive from it. */
export const routes = {
  ...accountRoutes,
  ...placeRoutes,
  ...instructorRoutes,
  ...bookingRoutes,
  ...diaryRoutes,
  ...progressRoutes,
  ...reviewRoutes,
  ...systemRoutes,
};

type Routes = typeof routes;
type InputPart = 'params' | 'query' | 'body';

export type RouteName = keyof Routes;

/** What a caller passes: only the parts that the route declares. */
export type RouteInput<Name extends RouteName> = {
  [Part in InputPart & keyof Routes[Name]]: z.input<Routes[Name][Part]>;
};

/** What a handler receives after validation. */
export type ParsedRouteInput<Name extends RouteName> = {
  [Part in InputPart & keyof Routes[Name]]: z.output<Routes[Name][Part]>;
};

export type RouteResponse<Name extends RouteName> = Routes[Name] extends { response: infer Schema }
  ? z.output<Schema>
  : void;

/** Returns the path and query string of a call. Undefined query values are omitted. */
export function buildRouteUrl(
  name: RouteName,
  input: { params?: object; query?: object } = {},
): string {
  let path: string = routes[name].path;
  for (const [key, value] of Object.entries(input.params ?? {})) {
    path = path.replace(`:${key}`, encodeURIComponent(String(value)));
  }
  const searchParams = new URLSearchParams();
  for (const [key, value] of Object.entries(input.query ?? {})) {
    if (value !== undefined) searchParams.append(key, String(value));
  }
  const queryString = searchParams.toString();
  return queryString ? `${path}?${queryString}` : path;
}
