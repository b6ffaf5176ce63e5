import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useCanRate } from '@/hooks/useCanRate';
import { repeatOf, useStartBooking } from '@/hooks/useStartBooking';
import type { Trip } from '@shared/contract/trips';

import { Button } from '../ui/Button';

export function ReceiptActions({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const isRateable = useCanRate(trip);
  return (
    <View style={styles.actions}>
      <Button
        label={t('payment.receipt.bookAgain')}
        variant={isRateable ? 'secondary' : 'primary'}
        onPress={() => startBooking(repeatOf(trip))}
        style={styles.action}
      />
      {isRateable && (
        <Button
          label={t('payment.receipt.rate')}
          icon="star"
          onPress={() => navigation.navigate('Rating', { tripId: trip.id })}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
});
