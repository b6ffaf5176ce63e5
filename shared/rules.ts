/** The product's fixed numbers, for the app and the server alike. */
export const RULES = {
  codeLength: 6,
  codeLifeSec: 300,
  codeResendSec: 60,
  codeAttempts: 5,
  codeLockSec: 600,

  nearbyKm: 5,
  nearbyPerType: 10,
  positionFreshSec: 60,

  minTripKm: 0.1,
  maxLegKm: 200,
  maxWaitMinutes: 120,

  searchSec: 90,
  offerSec: 15,
  freeCancelSec: 120,
  driverSilenceSec: 180,
  shareAfterEndSec: 1800,

  ratingDays: 7,
  historyPageSize: 20,
  maxPhotoBytes: 8 * 1024 * 1024,
} as const;
