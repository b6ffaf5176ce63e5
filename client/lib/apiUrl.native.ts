/** Fixed when the app is built. `metro.config.cjs` holds a release build to HTTPS. */
export const API_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
