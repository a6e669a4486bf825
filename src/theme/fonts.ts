import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { InterTight_800ExtraBold } from '@expo-google-fonts/inter-tight/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** The argument of `useFonts`. Subpath imports keep the other weights out of the bundle. */
export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  InterTight_800ExtraBold,
  ...Ionicons.font,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  display: 'InterTight_800ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;
