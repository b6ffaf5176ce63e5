import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useStore';
import type { NearbyTaxi } from '@shared/contract/fleet';

import { GlidingTaxi } from './GlidingTaxi';

interface NearbyTaxisProps {
  taxis: readonly NearbyTaxi[];
  glideMs: number;
  onPress?: (taxi: NearbyTaxi) => void;
}

/** A taxi that drops out of `taxis` stays until it has faded. */
export function NearbyTaxis({ taxis, glideMs, onPress }: NearbyTaxisProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const types = useAppSelector((state) => state.catalogue.taxiTypes);
  // A Map keeps each taxi's first place, so markers are never reordered under a finger or the keyboard's focus.
  const [drawn, setDrawn] = useState<ReadonlyMap<string, NearbyTaxi>>(new Map());
  if (taxis.some((taxi) => drawn.get(taxi.id) !== taxi)) {
    setDrawn(new Map([...drawn, ...taxis.map((taxi) => [taxi.id, taxi] as const)]));
  }
  const forget = (id: string): void => setDrawn((all) => new Map([...all].filter(([other]) => other !== id)));

  return (
    <>
      {[...drawn.values()].map((taxi) => (
        <GlidingTaxi
          key={taxi.id}
          taxiTypeId={taxi.taxiTypeId}
          pose={taxi}
          label={t('home.map.taxi', {
            type: types?.find(({ id }) => id === taxi.taxiTypeId)?.name ?? taxi.taxiTypeId,
            distance: format.km(taxi.distanceKm),
          })}
          glideMs={glideMs}
          rollsIn
          isLeaving={!taxis.some(({ id }) => id === taxi.id)}
          onLeft={() => forget(taxi.id)}
          onPress={onPress && (() => onPress(taxi))}
        />
      ))}
    </>
  );
}
