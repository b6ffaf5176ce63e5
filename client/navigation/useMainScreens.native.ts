import * as mainScreens from './mainScreens';

/** A phone has the whole app installed. */
export function useMainScreens(_isNeeded: boolean): {
  screens?: typeof mainScreens;
  error?: unknown;
  retry?: () => void;
} {
  return { screens: mainScreens };
}
