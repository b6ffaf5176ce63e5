/** Fixed when the app is built. `app.config.ts` checks it. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';
