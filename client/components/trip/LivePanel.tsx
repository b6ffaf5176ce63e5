import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useServerClock } from '@/hooks/useServerClock';
import { useIsOnline } from '@/hooks/useStore';
import { splitLabel } from '@/lib/format';
import { arrivalTime, endInPlay, type LiveRide, seemsStuck } from '@/lib/liveRide';
import type { Trip } from '@shared/contract/trips';
import { canCancel } from '@shared/tripStatus';

import { Banner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { BatteryNotice } from './BatteryNotice';
import { CancelSheet } from './CancelSheet';
import { DriverCard } from './DriverCard';
import { EtaBadge, Headline } from './Headline';
import { Journey } from './Journey';
import { SearchClock } from './SearchClock';
import { ShareTrip } from './ShareTrip';
import { Steps } from './Steps';

interface LivePanelProps {
  trip: Trip;
  ride: LiveRide;
  onContact: () => void;
}

/** Most urgent first, since a small phone shows only the top without scrolling. */
export function LivePanel({ trip, ride, onContact }: LivePanelProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const isStuck = useServerClock((nowMs) => isOnline && seemsStuck(trip, ride.position, nowMs));
  const [isAskingWhy, setIsAskingWhy] = useState(false);

  const { stage } = ride;
  const where = t(`trip.hint.${stage}`, { place: splitLabel(trip[endInPlay(stage)].label).title });
  const arrival = trip.startedAt && !isStuck ? arrivalTime(ride) : null;

  return (
    <>
      <Headline
        title={t(`trip.headline.${stage}`)}
        hint={arrival ? `${where}\n${t('trip.arrival', { time: format.time(arrival) })}` : where}
        badge={stage === 'requested' ? <SearchClock requestedAt={trip.requestedAt} /> : <EtaBadge ride={ride} />}
      />
      <Steps stage={stage} />
      {isStuck && (
        <Banner
          icon="help-circle"
          title={t('trip.stuck.title')}
          hint={t('trip.stuck.hint')}
          action={{ label: t('trip.stuck.action'), onPress: onContact }}
        />
      )}
      {trip.driver && <DriverCard driver={trip.driver} />}
      <View style={layout.row}>
        <ShareTrip trip={trip} etaMin={ride.etaMin} />
        {canCancel(trip.status) && (
          <>
            <Button
              variant="quiet"
              icon="x"
              label={t('common.cancel')}
              disabled={!isOnline}
              onPress={() => setIsAskingWhy(true)}
              style={layout.fill}
            />
            <CancelSheet trip={trip} visible={isAskingWhy} onClose={() => setIsAskingWhy(false)} />
          </>
        )}
      </View>
      {isOnline ? <BatteryNotice /> : <OfflineBanner hint={t('trip.offlineHint')} />}
      <Journey trip={trip} />
    </>
  );
}
