import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';

/** How far the floating tab bar sits above the screen's edge. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, SIZE.tabBarInset);
}

/** The room that a tab's content leaves at the bottom, clear of the bar and its raised button. */
export function useTabBarSpace(): number {
  return useTabBarLift() + SIZE.tabBar + SPACE.xxl;
}
