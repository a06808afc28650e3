import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/textStyles';

/** Loads the bundled fonts. After a load error, text falls back to the system font. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    [FONT_FAMILIES.bold]: Inter_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
