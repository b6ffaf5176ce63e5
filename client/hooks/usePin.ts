import { useState } from 'react';

import { distanceKm, type LatLng } from '@shared/geo';

/** A map reports its centre a hair off after each resize, which is no reason to look the address up again. */
const UNMOVED_KM = 0.001;

interface PinState {
  /** Where the map is being sent. Null once the passenger has taken over. */
  aim: LatLng | null;
  /** Where the pin rests. Null while it is being dragged. */
  point: LatLng | null;
}

interface Pin extends PinState {
  lift: () => void;
  settle: (centre: LatLng) => void;
  moveTo: (point: LatLng) => void;
}

export function usePin(start: LatLng | null): Pin {
  const [pin, setPin] = useState<PinState>({ aim: start, point: start });
  return {
    ...pin,
    lift: () => setPin({ aim: null, point: null }),
    settle: (centre) =>
      setPin((last) => (last.point && distanceKm(last.point, centre) < UNMOVED_KM ? last : { ...last, point: centre })),
    moveTo: (point) => setPin({ aim: point, point }),
  };
}
