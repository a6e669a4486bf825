import type { KeyValueStorage, TokenStore } from '@/device/device-parts';

const TOKEN_KEY = 'kerbside.token';

/** Backed by sessionStorage, so that each tab behaves as a separate phone. */
export const storage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const tokenStore: TokenStore = {
  getToken: () => storage.getItem(TOKEN_KEY),
  saveToken: (token) => storage.setItem(TOKEN_KEY, token),
  deleteToken: () => storage.removeItem(TOKEN_KEY),
};
