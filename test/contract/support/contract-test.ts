import { SERVER_TIME_HEADER, type RouteName } from '@kerbside/core';
import { expect, test, vi } from 'vitest';
import { useTestServer } from '../../../server/test/use-test-server.ts';
import { matchRoute } from '../../memory-server/http.ts';
import { createMemoryBackend, createRealBackend, type Backend } from './backends.ts';
import { createAccountFactory, NOW, type Account, type Learner } from './scenario.ts';

type Scenario = (context: Backend & ReturnType<typeof createAccountFactory>) => Promise<void>;

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const OPAQUE_FIELDS = ['token', 'nextCursor'];

const server = useTestServer({ now: NOW });

export const calledRouteNames = new Set<RouteName>();

/** Numbers ids by first appearance, so that two runs match if their ids correspond one to one. */
function normaliseTranscript(transcript: object[]): unknown {
  const indexesById = new Map<string, number>();
  const json = JSON.stringify(transcript, (key, value) =>
    OPAQUE_FIELDS.includes(key) && value ? 'opaque' : value,
  );
  return JSON.parse(
    json.replace(UUID_PATTERN, (id) => {
      if (!indexesById.has(id)) indexesById.set(id, indexesById.size);
      return `id-${indexesById.get(id)}`;
    }),
  );
}

async function recordTranscript(backend: Backend, scenario: Scenario): Promise<unknown> {
  const transcript: object[] = [];
  vi.stubGlobal('fetch', async (url: string, init: RequestInit) => {
    const response = await backend.fetch(url, init);
    const { status, headers } = response;
    const { name } = matchRoute(init.method!, new URL(url).pathname);
    const mediaType = headers.get('content-type')?.split(';')[0];
    const body = mediaType === 'application/json' ? await response.clone().json() : mediaType;
    calledRouteNames.add(name);
    transcript.push({ name, status, body, serverTime: headers.get(SERVER_TIME_HEADER) });
    return response;
  });
  try {
    await scenario({ ...backend, ...createAccountFactory(backend.url, backend.approveBadge) });
  } finally {
    vi.unstubAllGlobals();
  }
  return normaliseTranscript(transcript);
}

/** Runs `scenario` on both servers. Its assertions must pass, and every response must be equal. */
export function testContract(name: string, scenario: Scenario): void {
  test(name, async () => {
    const expected = await recordTranscript(await createRealBackend(server), scenario);
    expect(await recordTranscript(createMemoryBackend(), scenario)).toEqual(expected);
  });
}

/** `testContract` with an onboarded learner and a bookable instructor. */
export function testPairContract(
  name: string,
  scenario: (
    context: Parameters<Scenario>[0] & { learner: Learner; instructor: Account },
  ) => Promise<void>,
): void {
  testContract(name, async (context) => {
    const learner = await context.createLearner();
    await scenario({ ...context, learner, instructor: await context.createInstructor() });
  });
}
