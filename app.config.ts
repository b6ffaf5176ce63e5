import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Taxi',
  slug: 'taxi-booking-passenger',
  scheme: 'taxipassenger',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
