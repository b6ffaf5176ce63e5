import { useColorScheme } from 'react-native';

import { type Palette, PALETTES, type Scheme } from '@/constants/theme';

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
