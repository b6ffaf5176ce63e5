import { historyApi } from '@/store/history';
import { useAppSelector } from '@/hooks/useStore';
import { ticketsApi } from '@/store/tickets';

const AWAITING_REPLY_POLL_MS = 60_000;

/** Keeps recent trips saved for offline use, and notices the administrator's replies. */
export function RecordsWatcher(): null {
  const awaitsReply = useAppSelector((state) => state.tickets?.some((ticket) => ticket.status === 'open'));
  historyApi.endpoints.history.useInfiniteQuerySubscription(undefined);
  ticketsApi.endpoints.tickets.useInfiniteQuerySubscription(undefined, {
    refetchOnFocus: true,
    pollingInterval: awaitsReply ? AWAITING_REPLY_POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return null;
}
