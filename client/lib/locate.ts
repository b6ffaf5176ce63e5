import * as Location from 'expo-location';

import type { LatLng } from '@shared/geo';

export type Reading = { status: 'located'; point: LatLng } | { status: 'denied' | 'noFix' };

const FIX_TIMEOUT_MS = 10_000;
const FRESH_MS = 10_000;

// Android would otherwise open a dialog at every reading while location is off. A browser, which gets these
// options as they are, would otherwise repeat its first fix for ever.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: FRESH_MS };

async function isAllowed(mayAsk: boolean): Promise<boolean> {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return mayAsk && (await Location.requestForegroundPermissionsAsync()).status === Location.PermissionStatus.GRANTED;
}

async function takeFix(): Promise<LatLng> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => (timer = setTimeout(reject, FIX_TIMEOUT_MS)));
  const { coords } = await Promise.race([Location.getCurrentPositionAsync(FIX_OPTIONS), timeout]).finally(() =>
    clearTimeout(timer),
  );
  return { lat: coords.latitude, lng: coords.longitude };
}

/** One reading of where the device is. It waits for as long as the permission prompt stays unanswered. */
export async function locate(mayAsk: boolean): Promise<Reading> {
  try {
    return (await isAllowed(mayAsk)) ? { status: 'located', point: await takeFix() } : { status: 'denied' };
  } catch {
    return { status: 'noFix' };
  }
}
