/** The header has whole seconds, so smaller differences are only its rounding. */
const TOLERANCE_MS = 1500;

let offsetMs = 0;

export function noteServerDate(header: string | null): void {
  const measuredMs = Date.parse(header ?? '') + 500 - Date.now();
  if (Math.abs(measuredMs - offsetMs) > TOLERANCE_MS) offsetMs = measuredMs;
}

/** The server's time in milliseconds, whatever the phone's clock says. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}
