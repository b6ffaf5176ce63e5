import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { Splash } from '@/components/ui/Splash';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppSelector } from '@/hooks/useStore';
import { followedTripToken } from '@/lib/page';
import { selectIsRestored, selectToken } from '@/store/session';

import { SignInFlow } from './SignInFlow';
import { useMainScreens } from './useMainScreens';

// Off by default in a browser, where hidden tabs would stay reachable by keyboard.
if (Platform.OS === 'web') enableScreens();

export function AppNavigator(): ReactElement {
  const hasFonts = useAppFonts();
  const isRestored = useAppSelector(selectIsRestored);
  const token = useAppSelector(selectToken);
  const needsSignIn = !token && !followedTripToken;
  const { screens, error, retry } = useMainScreens(!needsSignIn);

  if (!hasFonts || !isRestored) return <Splash />;
  if (needsSignIn) return <SignInFlow />;
  if (!screens) return <Splash error={error} onRetry={retry} />;
  return followedTripToken ? <screens.FollowScreen token={followedTripToken} /> : <screens.PassengerFlow key={token} />;
}
