import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/lib/theme/typography';

/** Returns true once loading has ended. After a failure the app runs in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: Barlow_400Regular,
    [FONT_FAMILIES.medium]: Barlow_500Medium,
    [FONT_FAMILIES.semiBold]: Barlow_600SemiBold,
    [FONT_FAMILIES.condensedSemiBold]: BarlowSemiCondensed_600SemiBold,
    [FONT_FAMILIES.condensedBold]: BarlowSemiCondensed_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
