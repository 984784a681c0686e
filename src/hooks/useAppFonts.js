import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from '../theme';

const SOURCES = {
  [FONTS.regular]: WorkSans_400Regular,
  [FONTS.semiBold]: WorkSans_600SemiBold,
  [FONTS.bold]: WorkSans_700Bold,
  ...Ionicons.font,
};

/** Loads the fonts, and says whether text can be drawn. A browser swaps them in by itself. */
export function useAppFonts() {
  const [loaded, error] = useFonts(SOURCES);
  return loaded || Boolean(error) || Platform.OS === 'web';
}
