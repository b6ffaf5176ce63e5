import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { MessageTarget } from '@/lib/pushService';

export function useOpenTarget(): (target: MessageTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    (target) => {
      if (target.screen === 'Contact') navigation.navigate('Tabs', { screen: 'Contact' }, { pop: true });
      else navigation.navigate(target.screen, { tripId: target.tripId }, { pop: true });
    },
    [navigation],
  );
}
