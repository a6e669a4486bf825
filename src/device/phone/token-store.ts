import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../device-parts';

const TOKEN_KEY = 'kerbside.token';

export const tokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // Readable when iOS launches the app behind the lock screen; never restored to another phone.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
