import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { draftChanged, type End } from '@/store/draft';
import type { Place } from '@shared/contract/fields';

import type { Ends } from './useEnds';
import { useAppDispatch, useIsOnline } from './useStore';

interface Question {
  end: End;
  by: 'search' | 'pin';
}

interface BookingSteps {
  /** The end being asked for. With none, the sheet shows. */
  question: Question | null;
  search: (end: End) => void;
  pin: (end: End) => void;
  /** A null pickup is the current location. */
  answer: (end: End, place: Place | null) => void;
  back: () => void;
}

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Asks for whichever end is missing, or that the passenger wants to change. */
export function useBookingSteps(ends: Ends, first: End = 'drop'): BookingSteps {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [opened, setOpened] = useState<Question | null>(null);

  // Offline there is no search, so the sheet is of more use: it has the rates, and says why it cannot book.
  const lacksPickup = useIsOnline() && !ends.pickup && (ends.here === 'outside' || ends.here === 'unknown');
  const asksPickup = first === 'pickup' ? !ends.pickup && ends.here !== 'usable' : lacksPickup && ends.drop !== null;
  const missing = asksPickup ? 'pickup' : ends.drop ? null : 'drop';
  const hasStepBack = opened !== null && (opened.by === 'pin' || !missing);
  const stepBack = (): void => setOpened(opened?.by === 'pin' ? { ...opened, by: 'search' } : null);

  usePreventRemove(hasStepBack, ({ data: { action } }) =>
    BACK_ACTIONS.includes(action.type) ? stepBack() : navigation.dispatch(action),
  );

  return {
    question: opened ?? (missing && { end: missing, by: 'search' }),
    search: (end) => setOpened({ end, by: 'search' }),
    pin: (end) => setOpened({ end, by: 'pin' }),
    answer(end, place) {
      dispatch(draftChanged({ [end]: place }));
      setOpened(null);
    },
    back: () => navigation.goBack(),
  };
}
