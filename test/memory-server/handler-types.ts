import type { Instant, ParsedRouteInput, RouteName, RouteResponse, routes } from '@kerbside/core';
import type { MemoryEventSource } from './event-source.ts';
import type { Store, StoredSession, StoredUser } from './store.ts';

export interface ServerContext {
  store: Store;
  events: MemoryEventSource;
  now: Instant;
}

export interface Caller {
  user: StoredUser;
  session: StoredSession;
}

export type UserContext = ServerContext & Caller;

type RouteContext<Name extends RouteName> = ServerContext &
  ParsedRouteInput<Name> &
  ((typeof routes)[Name]['access'] extends 'public' ? Partial<Caller> : Caller) & {
    headers: Headers;
    /** The multipart field "file". */
    file: Uint8Array;
  };

/** A route without a response schema returns nothing, or a `Response` that is not JSON. */
export type Handlers = {
  [Name in RouteName]: (
    context: RouteContext<Name>,
  ) => RouteResponse<Name> | (RouteResponse<Name> extends void ? Response : never);
};
