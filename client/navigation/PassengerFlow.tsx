import type { ReactElement } from 'react';

import { RecordsWatcher } from '@/components/history/RecordsWatcher';
import { TripWatcher } from '@/components/trip/TripWatcher';
import { Splash } from '@/components/ui/Splash';
import { useAppSelector } from '@/hooks/useStore';
import { BookingScreen } from '@/screens/BookingScreen';
import { PaymentScreen } from '@/screens/PaymentScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { ProfileSetupScreen } from '@/screens/ProfileSetupScreen';
import { RatingScreen } from '@/screens/RatingScreen';
import { ReceiptScreen } from '@/screens/ReceiptScreen';
import { TripLiveScreen } from '@/screens/TripLiveScreen';
import { profileApi } from '@/store/profile';

import { Flow, Stack } from './Flow';
import { Tabs } from './Tabs';

const SETUP_PATHS = { screens: { ProfileSetup: '' } };

const PATHS = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', History: 'app/history', Contact: 'app/contact', Settings: 'app/settings' } },
    Profile: 'app/profile',
    Booking: 'app/book',
    TripLive: 'app/trip/:tripId',
    Payment: 'app/pay/:tripId',
    Receipt: 'app/receipt/:tripId',
    Rating: 'app/rate/:tripId',
  },
} as const;

/** Everything behind sign-in. Whoever has no name yet gives one first. */
export function PassengerFlow(): ReactElement {
  const { error, refetch } = profileApi.useProfileQuery(undefined, {
    selectFromResult: (result) => ({ error: result.error }),
  });
  const name = useAppSelector((state) => state.profile?.name);

  if (name === undefined) return <Splash error={error} onRetry={refetch} />;
  if (name === '') {
    return (
      <Flow key="setup" paths={SETUP_PATHS}>
        <Stack.Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />
      </Flow>
    );
  }
  return (
    <Flow
      paths={PATHS}
      beside={
        <>
          <TripWatcher />
          <RecordsWatcher />
        </>
      }
    >
      <Stack.Screen name="Tabs" getComponent={() => Tabs} />
      <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <Stack.Screen name="Booking" getComponent={() => BookingScreen} />
      <Stack.Screen name="TripLive" getComponent={() => TripLiveScreen} />
      <Stack.Screen name="Payment" getComponent={() => PaymentScreen} getId={({ params }) => params.tripId} />
      <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
      <Stack.Screen name="Rating" getComponent={() => RatingScreen} />
    </Flow>
  );
}
