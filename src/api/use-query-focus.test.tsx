import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { useQueryFocus } from './use-query-focus';

const QUERY_KEY = ['lessons'];
const STALE_TIME_MS = 30_000;

/** Renders a stack whose `/lessons` screen reads one query that is cached and fresh. */
function renderStack(initialUrl: string) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(QUERY_KEY, 'cached');
  const fetchLessons = jest.fn().mockResolvedValue('fetched');
  const recordRender = jest.fn();

  function LessonsScreen() {
    useQuery({ queryKey: QUERY_KEY, queryFn: fetchLessons, staleTime: STALE_TIME_MS });
    useQueryFocus(QUERY_KEY);
    recordRender();
    return null;
  }

  renderRouter(
    { _layout: () => <Stack />, index: () => null, lessons: LessonsScreen },
    {
      initialUrl,
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  return { fetchLessons, recordRender };
}

async function coverScreen(durationMs: number) {
  await act(async () => router.push('/'));
  await act(async () => jest.advanceTimersByTime(durationMs));
  await act(async () => router.back());
}

test('a screen with cached data renders once when it opens', async () => {
  const { recordRender } = renderStack('/');

  await act(async () => router.push('/lessons'));

  expect(recordRender).toHaveBeenCalledTimes(1);
});

test('a stale query refetches when its screen regains focus', async () => {
  const { fetchLessons } = renderStack('/lessons');

  await coverScreen(STALE_TIME_MS + 1000);

  expect(fetchLessons).toHaveBeenCalledTimes(1);
});

test('a fresh query does not refetch when its screen regains focus', async () => {
  const { fetchLessons } = renderStack('/lessons');

  await coverScreen(STALE_TIME_MS - 1000);

  expect(fetchLessons).not.toHaveBeenCalled();
});
