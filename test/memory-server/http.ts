import {
  assertRoleAllowed,
  createSignedOutRefusal,
  parseInput,
  Refusal,
  routes,
  SERVER_TIME_HEADER,
  type RouteDefinition,
  type RouteName,
} from '@kerbside/core';
import type { Caller, ServerContext } from './handler-types.ts';
import { handlers } from './handlers/index.ts';

export function matchRoute(method: string, pathname: string): { name: RouteName; params: object } {
  for (const [name, route] of Object.entries(routes)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    if (!match || route.method !== method) continue;
    const params = Object.entries(match.groups ?? {}).map(([key, value]) => [
      key,
      decodeURIComponent(value),
    ]);
    return { name: name as RouteName, params: Object.fromEntries(params) };
  }
  throw new Error(`No route matches ${method} ${pathname}`);
}

function findCaller({ store }: ServerContext, headers: Headers): Caller | null {
  const token = headers.get('authorization')?.replace('Bearer ', '');
  const session = store.sessions.findRow({ id: token });
  return session && { session, user: store.users.getRow({ id: session.userId }) };
}

/** React Native's form parts name a file by URI, so they arrive here with no content. */
async function readFile(body: RequestInit['body']): Promise<Uint8Array> {
  const [part] = body instanceof FormData ? body.getAll('file') : [];
  return part instanceof Blob ? new Uint8Array(await part.arrayBuffer()) : new Uint8Array();
}

function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'content-type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

async function callHandler(context: ServerContext, url: URL, init: RequestInit): Promise<Response> {
  const { name, params } = matchRoute(init.method ?? 'GET', url.pathname);
  const route: RouteDefinition = routes[name];
  const file = await readFile(init.body);
  const headers = new Headers(init.headers);
  const caller = findCaller(context, headers);
  if (caller) assertRoleAllowed(route.access, caller.user.role);
  else if (route.access !== 'public') throw createSignedOutRefusal();

  const bodyText = route.body && (await new Response(init.body).text());
  const input = {
    params: route.params && parseInput(route.params, params),
    query: route.query && parseInput(route.query, Object.fromEntries(url.searchParams)),
    body: route.body && parseInput(route.body, JSON.parse(bodyText || '{}')),
  };
  const result = handlers[name]({ ...context, ...caller, ...input, headers, file } as never);
  context.events.closeUnauthenticated();
  if (route.response) return createJsonResponse(route.response.parse(result));
  return result instanceof Response ? result : new Response(null, { status: 204 });
}

/** Checks access, validates the input and strips the output as the route table declares. */
export async function handleRequest(
  context: ServerContext,
  url: URL,
  init: RequestInit,
): Promise<Response> {
  const response = await callHandler(context, url, init).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    const { status, code, message, field } = error;
    return createJsonResponse({ code, message, field }, status);
  });
  response.headers.set(SERVER_TIME_HEADER, String(context.now));
  return response;
}
