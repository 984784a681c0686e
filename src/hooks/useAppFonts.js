import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONTS } from '../theme';

const SOURCES = {
  [FONTS.regular]: WorkSans_400Regular,
  [FONTS.semiBold]: WorkSans_600SemiBold,
  [FONTS.bold]: WorkSans_700Bold,
  ...Ionicons.font,
};

/** Returns true once the fonts have loaded, or have failed and the system font applies. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(SOURCES);
  return isLoaded || Boolean(error);
}
