import { type ReactElement, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TaxiMap } from '@/components/map/TaxiMap';
import type { Ends } from '@/hooks/useEnds';
import type { Offer } from '@/hooks/useOffer';
import { walkBetween } from '@/lib/walk';
import { decodeRoute } from '@shared/geo';

interface JourneyMapProps {
  ends: Ends;
  offer: Offer;
  /** Zero until the sheet has been measured. */
  sheetHeight: number;
}

/** The journey, framed in what the sheet leaves of the map. */
export function JourneyMap({ ends: { pickup, drop }, offer, sheetHeight }: JourneyMapProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const route = offer.quote?.route;
  // The road stays drawn while the same two ends are priced again.
  const between = JSON.stringify([pickup, drop]);
  const [drawn, setDrawn] = useState({ between, route });
  if (between !== drawn.between || (route && route !== drawn.route)) setDrawn({ between, route });

  const road = useMemo(() => decodeRoute(drawn.route ?? ''), [drawn.route]);
  const [kerb] = road;
  return (
    <TaxiMap
      camera={sheetHeight > 0 ? { fit: [pickup, drop, ...road].filter((point) => point !== null) } : null}
      covered={{ top, bottom: sheetHeight }}
      pickup={pickup}
      drop={drop}
      taxis={offer.taxis}
      route={drawn.route}
      walk={pickup && kerb && walkBetween(pickup, kerb)?.line}
    />
  );
}
