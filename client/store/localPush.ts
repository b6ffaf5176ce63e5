import { nanoid } from '@reduxjs/toolkit';

import { deviceLanguage, i18n } from '@/i18n';
import { formatFor } from '@/lib/format';
import { ticketMessage, tripMessage } from '@/lib/messages';
import type { PushMessage, PushService } from '@/lib/pushService';

import type { AppStore } from '.';
import { deviceChanged } from './device';
import { profileApi } from './profile';
import type { RootState } from './rootReducer';
import { UNTRACKED } from './tripQueries';

/** Only a record that the device already had can have news, so history read for the first time is silent. */
function messagesBetween(before: RootState, after: RootState): PushMessage[] {
  if (!after.settings.notifications || (before.trips === after.trips && before.tickets === after.tickets)) return [];
  // The location task has no screen to have set the language.
  const language = after.settings.language ?? deviceLanguage();
  const t = i18n.getFixedT(language);

  const ofTrips = Object.values(after.trips).map((trip) => {
    const known = before.trips[trip.id];
    return known && tripMessage(known, trip, t, formatFor(language));
  });
  const knownTickets = new Map(before.tickets?.map((ticket) => [ticket.id, ticket]));
  const ofTickets = (after.tickets ?? []).map((ticket) => {
    const known = knownTickets.get(ticket.id);
    return known && ticketMessage(known, ticket, t);
  });
  return [...ofTrips, ...ofTickets].flatMap((message) => message ?? []);
}

/** Push without a vendor: a message is a change that a poll, or any other answer, makes to the saved records. */
export function createLocalPush(store: AppStore): PushService {
  return {
    async register() {
      const { device, profile, settings } = store.getState();
      const ownToken = device.pushToken ?? `local:${nanoid()}`;
      if (!device.pushToken) store.dispatch(deviceChanged({ pushToken: ownToken }));
      // Turning notifications off here leaves another device's token alone.
      if (settings.notifications === (profile?.pushToken === ownToken)) return;
      const pushToken = settings.notifications ? ownToken : null;
      await store.dispatch(profileApi.endpoints.updateProfile.initiate({ pushToken }, UNTRACKED));
    },

    onMessage(listener) {
      let seen = store.getState();
      return store.subscribe(() => {
        const messages = messagesBetween(seen, store.getState());
        seen = store.getState();
        if (messages.length === 0) return;
        // The change is saved first, so that a restart cannot find it new a second time.
        void store.flush().then(() => messages.forEach((message) => listener(message)));
      });
    },
  };
}
