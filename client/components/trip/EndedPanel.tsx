import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { repeatOf, useStartBooking } from '@/hooks/useStartBooking';
import { describeCancelReason } from '@/lib/cancelReason';
import type { Trip } from '@shared/contract/trips';
import { isCharge } from '@shared/fare';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Txt } from '../ui/Txt';
import { Headline } from './Headline';
import { TryAgain } from './TryAgain';

/** A trip that ended without a ride: why, what it cost, and what to do next. */
export function EndedPanel({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const editBooking = (): void => {
    navigation.dispatch(StackActions.popToTop());
    startBooking(repeatOf(trip));
  };

  if (trip.cancelledBy !== 'passenger') {
    const foundNobody = trip.status === 'no_driver';
    const why = foundNobody ? t('trip.ended.noDriverHint') : describeCancelReason(trip, t);
    return (
      <>
        <Headline
          title={t(foundNobody ? 'trip.ended.no_driver' : 'trip.ended.cancelled')}
          hint={`${why} ${t('trip.ended.notCharged')}`}
        />
        <TryAgain trip={trip} />
        <Button variant="quiet" label={t('trip.ended.change')} onPress={editBooking} />
      </>
    );
  }

  return (
    <>
      <Headline
        title={t('trip.ended.cancelled')}
        hint={t('trip.ended.yourReason', { reason: describeCancelReason(trip, t) })}
      />
      <Card divided>
        <Row
          title={t('trip.ended.fee')}
          hint={t(isCharge(trip.amountDue) ? 'trip.ended.feeHint' : 'trip.ended.nothingDue')}
          trailing={<Txt variant="title">{format.money(trip.cancelFee, trip.currency)}</Txt>}
        />
      </Card>
      <Button
        label={t('trip.ended.done')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
      <View style={layout.row}>
        <Button variant="quiet" label={t('trip.ended.bookAgain')} onPress={editBooking} style={layout.fill} />
        <Button
          variant="quiet"
          label={t('trip.ended.receipt')}
          onPress={() => navigation.dispatch(StackActions.replace('Receipt', { tripId: trip.id }))}
          style={layout.fill}
        />
      </View>
    </>
  );
}
