import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { toLiveRide } from '@/lib/liveRide';
import { selectProgress } from '@/store/tracking';
import type { Trip } from '@shared/contract/trips';
import { isLive } from '@shared/tripStatus';

import { RoundButton } from '../ui/RoundButton';
import { EndedPanel } from './EndedPanel';
import { LivePanel } from './LivePanel';
import { RideFrame } from './RideFrame';
import { endedScene, liveScene } from './scenes';
import { SignalTags } from './SignalTags';

interface TripViewProps {
  trip: Trip;
  onBack: () => void;
  onContact: () => void;
}

/** The passenger's own trip, from the search until it is completed or falls through. */
export function TripView({ trip, onBack, onContact }: TripViewProps): ReactElement {
  const { t } = useTranslation();
  const progress = useAppSelector((state) => selectProgress(state, trip));
  const ride = isLive(trip.status) ? toLiveRide(trip, progress) : null;
  const isMeetingTaxi = trip.status === 'accepted' || trip.status === 'arriving' || trip.leg === 'waiting';
  const { here } = useWhereabouts(isMeetingTaxi);

  return (
    <RideFrame
      scene={ride ? { ...liveScene(ride), me: isMeetingTaxi ? here : null } : endedScene(trip)}
      tall={!ride}
      bar={
        <>
          <RoundButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
          <SignalTags position={progress.position} />
          <RoundButton icon="help-circle" label={t('trip.help')} onPress={onContact} />
        </>
      }
    >
      {ride ? <LivePanel trip={trip} ride={ride} onContact={onContact} /> : <EndedPanel trip={trip} />}
    </RideFrame>
  );
}
