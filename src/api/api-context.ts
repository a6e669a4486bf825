import { createContext, use } from 'react';

import type { ApiClient } from './api-client';

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiContext ancestor');
  return api;
}
