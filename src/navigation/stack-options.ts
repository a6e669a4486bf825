import type { NativeStackNavigationOptions } from 'expo-router';

/** Each screen draws its own header. */
export const stackOptions: NativeStackNavigationOptions = { headerShown: false };
