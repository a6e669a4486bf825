import type { RouteInput, RouteName, RouteResponse } from '@kerbside/core';
import {
  hashKey,
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApi } from './api-context';
import { isRefusal, RequestFailure } from './api-error';
import { cacheMutationResponse, invalidateAfterMutation } from './cache-updates';

/** The routes that take an Idempotency-Key, and so can be retried automatically. */
const IDEMPOTENT_ROUTES: RouteName[] = ['createBooking'];
const MAX_RETRY_COUNT = 2;

export type ApiMutation<Name extends RouteName> = UseMutationResult<
  RouteResponse<Name>,
  Error,
  RouteInput<Name>
>;

type MutationCallbacks<Name extends RouteName> = Pick<
  UseMutationOptions<RouteResponse<Name>, Error, RouteInput<Name>>,
  'onMutate' | 'onSuccess' | 'onError'
>;

/**
 * Calls a route that changes data. Affected queries are refetched after a success, and after a
 * refusal too, which usually means that the screen was out of date.
 */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  callbacks?: MutationCallbacks<Name>,
): ApiMutation<Name> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isIdempotent = IDEMPOTENT_ROUTES.includes(name);
  // An input keeps its key until it succeeds or is refused, so a manual retry is also safe.
  const [keysByInputHash] = useState(() => new Map<string, string>());

  function getIdempotencyKey(input: RouteInput<Name>): string {
    const inputHash = hashKey([input]);
    const key = keysByInputHash.get(inputHash) ?? randomUUID();
    keysByInputHash.set(inputHash, key);
    return key;
  }

  return useMutation({
    ...callbacks,
    mutationFn: async (input) => {
      const token = api.getToken();
      const response = await api.callRoute(
        name,
        input,
        isIdempotent ? getIdempotencyKey(input) : undefined,
      );
      // A response that arrives after sign-out must not reach the next account's cache.
      if (api.getToken() === token) cacheMutationResponse(queryClient, name, response);
      return response;
    },
    retry: (failureCount, error) =>
      isIdempotent && error instanceof RequestFailure && failureCount < MAX_RETRY_COUNT,
    onSettled: (_response, error, input) => {
      if (error && !isRefusal(error)) return;
      keysByInputHash.delete(hashKey([input]));
      invalidateAfterMutation(queryClient, name);
    },
  });
}
