import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toLiveRide } from '@/lib/liveRide';
import type { SharedTrip } from '@shared/contract/trips';

import { TaxiArt } from '../art/TaxiArt';
import { layout } from '../ui/layout';
import { EtaBadge, Headline } from './Headline';
import { RideFrame } from './RideFrame';
import { liveScene } from './scenes';
import { SignalTags } from './SignalTags';
import { Steps } from './Steps';
import { Vehicle } from './Vehicle';

/** A live trip as someone with its link sees it: the taxi, and nobody's name. */
export function FollowedRide({ trip }: { trip: SharedTrip }): ReactElement {
  const { t } = useTranslation();
  const ride = toLiveRide(trip);
  return (
    <RideFrame scene={liveScene(ride)} bar={<SignalTags position={ride.position} />}>
      <Headline
        title={t(`trip.follow.headline.${ride.stage}`)}
        hint={t('trip.follow.hint')}
        badge={<EtaBadge ride={ride} />}
      />
      <Steps stage={ride.stage} />
      {trip.plate ? (
        <View style={[layout.row, styles.taxi]}>
          <TaxiArt taxiTypeId={ride.taxiTypeId} size={72} />
          <Vehicle plate={trip.plate} model={trip.vehicleModel ?? ''} />
        </View>
      ) : null}
    </RideFrame>
  );
}

const styles = StyleSheet.create({ taxi: { justifyContent: 'space-between' } });
