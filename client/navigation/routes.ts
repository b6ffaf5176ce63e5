import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  /** With a trip, the new message is about that trip. */
  Contact: { tripId?: string } | undefined;
  Settings: undefined;
};

export type Routes = {
  SignIn: undefined;
  Country: undefined;
  Otp: undefined;
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Profile: undefined;
  /** The drop-off is asked for first, unless this says otherwise. */
  Booking: { first?: 'pickup' } | undefined;
  TripLive: { tripId: string };
  Payment: { tripId: string };
  Receipt: { tripId: string };
  Rating: { tripId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into its declaration
    interface RootParamList extends Routes {}
  }
}
