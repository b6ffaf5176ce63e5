import type { Trip } from '@shared/contract/trips';
import { isRatingOpen } from '@shared/tripRules';

import { serverNow } from './serverTime';

export function canRate({ rating, completedAt }: Trip): boolean {
  return !rating && completedAt !== null && isRatingOpen(new Date(completedAt), new Date(serverNow()));
}
