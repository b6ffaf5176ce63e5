import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import type { Trip } from '@shared/contract/trips';

import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Stops } from '../ui/Stops';
import { Txt } from '../ui/Txt';

/** What was booked: from where to where, in which taxi, and for about how much. */
export function Journey({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = [trip.taxiTypeName, t(`common.method.${trip.paymentMethod}`)];
  if (trip.roundTrip) terms.push(t('trip.roundTrip', { wait: format.minutes(trip.waitMinutes) }));

  return (
    <Card>
      <Stops pickup={trip.pickup} drop={trip.drop} brief />
      <View style={layout.spread}>
        <Txt variant="small" ink="muted" style={layout.shrink}>
          {terms.join(' · ')}
        </Txt>
        <Txt variant="strong">{t('trip.estimate', { fare: format.money(trip.estFare, trip.currency) })}</Txt>
      </View>
    </Card>
  );
}
