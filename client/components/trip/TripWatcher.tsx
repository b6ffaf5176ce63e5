export function TripWatcher(): null {
  return null;
}
