import Feather from '@expo/vector-icons/Feather';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';

import { FONT } from '@/constants/theme';

const FONTS = {
  [FONT.regular]: Nunito_400Regular,
  [FONT.bold]: Nunito_700Bold,
  [FONT.heavy]: Nunito_800ExtraBold,
  ...Feather.font,
};

/** True once the fonts have loaded, or failed to: the system's font beats no app. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
