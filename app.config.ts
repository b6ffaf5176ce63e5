import type { ExpoConfig } from 'expo/config';

const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

const appId = setting('APP_ID') ?? 'com.example.taxipassenger';
const facebookAppId = setting('FACEBOOK_APP_ID');
const mapsKeys = { android: setting('GOOGLE_MAPS_ANDROID_KEY'), ios: setting('GOOGLE_MAPS_IOS_KEY') };

const ROSE = '#C81E5E';
const STATUS_BAR_ICON = './assets/app/notification.png';

/** What iOS shows when it asks for a permission. Android words its own prompts. */
const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location shows the taxis near you, sets your pickup, and keeps a trip up to date while it lasts.',
    NSPhotoLibraryUsageDescription: 'You can choose a photo for your profile.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Tu ubicación muestra los taxis cercanos, fija tu origen y mantiene al día un viaje mientras dura.',
    NSPhotoLibraryUsageDescription: 'Puedes elegir una foto para tu perfil.',
  },
};

const config: ExpoConfig = {
  name: 'Taxi',
  slug: 'taxi-booking-passenger',
  // The checkout returns to the first. Facebook returns only to a scheme of its own.
  scheme: ['taxipassenger', ...(facebookAppId ? [`fb${facebookAppId}`] : [])],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  primaryColor: ROSE,
  locales: { en: { ios: REASONS.en }, es: { ios: REASONS.es } },
  ios: {
    bundleIdentifier: appId,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/app/adaptive-icon.png', backgroundColor: ROSE },
    // The cache holds addresses, and the server has all of it anyway.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/app/favicon.png' },
  extra: { hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) } },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
    [
      'expo-location',
      {
        // Tracking starts in the foreground, so neither platform needs the "always" permission to carry on.
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: STATUS_BAR_ICON,
      },
    ],
    ['expo-notifications', { icon: STATUS_BAR_ICON, color: ROSE }],
    [
      'expo-image-picker',
      {
        photosPermission: REASONS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
    ['expo-splash-screen', { image: './assets/app/splash.png', imageWidth: 120, backgroundColor: ROSE }],
  ],
};

export default config;
