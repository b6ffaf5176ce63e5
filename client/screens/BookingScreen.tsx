import type { ReactElement } from 'react';

import { BookingSheet } from '@/components/booking/BookingSheet';
import { PinPicker } from '@/components/booking/PinPicker';
import { PlaceSearch } from '@/components/booking/PlaceSearch';
import { useBookingSteps } from '@/hooks/useBookingSteps';
import { useEnds } from '@/hooks/useEnds';
import type { ScreenProps } from '@/navigation/routes';

export function BookingScreen({ navigation, route }: ScreenProps<'Booking'>): ReactElement {
  const ends = useEnds();
  const { question, search, pin, answer, back } = useBookingSteps(ends, route.params?.first);

  if (!question) {
    // The trip takes this screen's place, so that Back from it does not offer the same ride again.
    const openTrip = (tripId: string): void => navigation.replace('TripLive', { tripId });
    return <BookingSheet ends={ends} onChange={search} onTrip={openTrip} onClose={back} />;
  }

  const { end, by } = question;
  return by === 'pin' ? (
    <PinPicker end={end} ends={ends} onChoose={(place) => answer(end, place)} onBack={back} />
  ) : (
    <PlaceSearch
      key={end}
      end={end}
      ends={ends}
      onChoose={(place) => answer(end, place)}
      onSwitch={search}
      onPin={() => pin(end)}
      onBack={back}
    />
  );
}
