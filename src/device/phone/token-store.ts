import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/device/device-parts';

const TOKEN_KEY = 'kerbside.token';
/** The iOS keychain survives an uninstall and AsyncStorage does not, so a token needs this marker. */
export const INSTALLATION_MARKER_KEY = 'kerbside.installation';

async function getToken(): Promise<string | null> {
  const isSameInstallation = (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null;
  return isSameInstallation ? SecureStore.getItemAsync(TOKEN_KEY) : null;
}

async function saveToken(token: string): Promise<void> {
  await SecureStore.setItemAsync(TOKEN_KEY, token, {
    // Readable when iOS launches the app behind the lock screen; never restored to another phone.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export const tokenStore: TokenStore = {
  getToken,
  saveToken,
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
