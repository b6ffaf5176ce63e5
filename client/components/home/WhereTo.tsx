import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useStartBooking } from '@/hooks/useStartBooking';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import { selectLiveTrip } from '@/store/trips';

/** Starts a booking. During a trip, when there can be no other, it leads back to that trip. */
export function WhereTo(): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const isOnline = useIsOnline();
  const tripId = useAppSelector((state) => selectLiveTrip(state)?.id);

  if (tripId) {
    return (
      <Button
        icon="navigation"
        label={t('home.backToTrip')}
        onPress={() => navigation.navigate('TripLive', { tripId })}
      />
    );
  }
  return (
    <Tappable
      haptic="select"
      disabled={!isOnline}
      onPress={() => startBooking()}
      style={[layout.row, styles.field, { backgroundColor: colors.mutedTint }]}
    >
      <Icon name="search" size={22} ink="accent" />
      <Txt variant="heading" style={layout.shrink}>
        {t('home.whereTo')}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZE.input,
    justifyContent: 'flex-start',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
  },
});
