import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import type { Trip } from '@shared/contract/trips';
import { isCharge } from '@shared/fare';
import { isLive } from '@shared/tripStatus';

import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Stops } from '../ui/Stops';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

export const TripCard = memo(function TripCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const live = isLive(trip.status);
  const amount = live ? trip.estFare : (trip.finalFare ?? trip.cancelFee);

  return (
    <Tappable onPress={() => navigation.navigate(live ? 'TripLive' : 'Receipt', { tripId: trip.id })}>
      <Card>
        <View style={layout.row}>
          <Txt variant="small" ink="muted" style={layout.fill}>
            {format.dateTime(trip.requestedAt)}
          </Txt>
          {isCharge(amount) ? (
            <Pill label={format.money(amount, trip.currency)} />
          ) : (
            <Pill tone="muted" label={t('history.noCharge')} />
          )}
        </View>
        <Stops pickup={trip.pickup} drop={trip.drop} brief />
        <View style={layout.wrap}>
          <Pill
            tone={live ? 'accent' : trip.status === 'completed' ? 'success' : 'muted'}
            label={t(`common.status.${trip.status}`)}
          />
          {isCharge(trip.amountDue) && <Pill tone="warning" label={t('history.owed')} />}
          {trip.roundTrip && <Pill tone="muted" icon="repeat" label={t('history.roundTrip')} />}
        </View>
      </Card>
    </Tappable>
  );
});
