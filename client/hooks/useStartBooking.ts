import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { type Draft, draftStarted } from '@/store/draft';
import type { Trip } from '@shared/contract/trips';

import { useAppDispatch } from './useStore';

/** The draft that books a past trip again. */
export function repeatOf({ pickup, drop, taxiTypeId, roundTrip, waitMinutes, paymentMethod }: Trip): Draft {
  return { pickup, drop, taxiTypeId, roundTrip, waitMinutes, paymentMethod };
}

/** Opens a new booking, with whatever is already known filled in. */
export function useStartBooking(): (known?: Partial<Draft>, first?: 'pickup') => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (known = {}, first) => {
      dispatch(draftStarted(known));
      navigation.navigate('Booking', first && { first });
    },
    [dispatch, navigation],
  );
}
