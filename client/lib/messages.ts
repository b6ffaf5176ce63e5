import type { TFunction } from 'i18next';

import type { SupportTicket } from '@shared/contract/support';
import type { Trip } from '@shared/contract/trips';
import { blocksBooking } from '@shared/tripRules';

import { describeCancelReason } from './cancelReason';
import type { Format } from './format';
import type { MessageTarget, PushMessage } from './pushService';

/** The screen that shows a trip as it stands. */
export function targetOf(trip: Trip): Extract<MessageTarget, { tripId: string }> {
  const afterRide = blocksBooking(trip) ? 'Payment' : 'Receipt';
  return { screen: trip.status === 'completed' ? afterRide : 'TripLive', tripId: trip.id };
}

function nameTaxi({ driver }: Trip): string {
  return driver ? `${driver.vehicleModel} · ${driver.plate}` : '';
}

export function shareMessage(trip: Trip, url: string, t: TFunction, format: Format): string {
  const lines = [
    t('trip.share.status', { status: t(`common.status.${trip.status}`) }),
    nameTaxi(trip),
    trip.etaMin && t('trip.eta', { minutes: format.minutes(trip.etaMin) }),
    t('trip.share.link', { url }),
  ];
  return lines.filter(Boolean).join('\n');
}

type Wording = Omit<PushMessage, 'target'>;

function wordStatus(trip: Trip, t: TFunction, format: Format): Wording | null {
  switch (trip.status) {
    case 'accepted':
      return { title: t('trip.message.accepted'), body: nameTaxi(trip) };
    case 'arriving':
      return { title: t('trip.message.arrived'), body: nameTaxi(trip) };
    case 'completed': {
      const fare = format.money(trip.finalFare ?? trip.estFare, trip.currency);
      const body = t(blocksBooking(trip) ? 'trip.message.payByCard' : 'trip.message.fare', { fare });
      return { title: t('trip.message.completed'), body };
    }
    case 'no_driver':
      return { title: t('trip.message.noDriver'), body: t('trip.ended.notCharged') };
    case 'cancelled':
      if (trip.cancelledBy === 'passenger') return null;
      return { title: t('trip.message.cancelled'), body: describeCancelReason(trip, t) };
    default:
      return null;
  }
}

/** Each checkout has its own reference, which tells a second failure from the first even if no poll fell between. */
function hasNewFailure(before: Trip, after: Trip): boolean {
  return (
    after.paymentStatus === 'failed' && (before.paymentStatus !== 'failed' || before.paymentRef !== after.paymentRef)
  );
}

/** What to tell the passenger about a trip's change. A status that came and went between two polls is not news. */
export function tripMessage(before: Trip, after: Trip, t: TFunction, format: Format): PushMessage | null {
  const wording = hasNewFailure(before, after)
    ? { title: t('trip.message.paymentFailed'), body: t('trip.message.paymentFailedHint') }
    : before.status !== after.status && wordStatus(after, t, format);
  return wording ? { ...wording, target: targetOf(after) } : null;
}

const MAX_PREVIEW_CHARS = 90;

export function ticketMessage(before: SupportTicket, after: SupportTicket, t: TFunction): PushMessage | null {
  const answer = after.replies
    .slice(before.replies.length)
    .filter(({ from }) => from === 'admin')
    .at(-1);
  if (!answer) return null;
  const characters = [...answer.text.replace(/\s+/g, ' ')];
  const body = characters.slice(0, MAX_PREVIEW_CHARS).join('') + (characters.length > MAX_PREVIEW_CHARS ? '…' : '');
  return { title: t('trip.message.adminReply'), body, target: { screen: 'Contact' } };
}
