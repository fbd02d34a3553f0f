import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '../lib/theme';

/** Returns true once loading has settled. After a failure, text is drawn in the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.medium]: require('../assets/fonts/ZenMaruGothic-Medium.ttf'),
    [FONT_FAMILIES.bold]: require('../assets/fonts/ZenMaruGothic-Bold.ttf'),
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
