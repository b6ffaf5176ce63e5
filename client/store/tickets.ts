import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { RequestOf, ResponseOf } from '@shared/contract/endpoint';
import { supportApi, type SupportTicket } from '@shared/contract/support';

import { api, call } from './api';
import { BY_CURSOR } from './paging';

export const ticketsApi = api.injectEndpoints({
  endpoints: (build) => ({
    tickets: build.infiniteQuery<ResponseOf<typeof supportApi.list>, void, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => call(supportApi.list, { query: { cursor: pageParam ?? undefined } }),
    }),
    openTicket: build.mutation<SupportTicket, RequestOf<typeof supportApi.open>['body']>({
      query: (body) => call(supportApi.open, { body }),
    }),
    replyToTicket: build.mutation<SupportTicket, { id: string; text: string }>({
      query: ({ id, text }) => call(supportApi.reply, { params: { id }, body: { text } }),
    }),
  }),
});

/** A ticket only gains replies and then closes, so this orders two copies of it. */
const progressOf = (ticket: SupportTicket): number => ticket.replies.length + Number(ticket.status === 'closed');

function merge(known: SupportTicket[] | null, received: SupportTicket[]): SupportTicket[] {
  const byId = new Map(known?.map((ticket) => [ticket.id, ticket]));
  const news = received.filter((ticket) => {
    const copy = byId.get(ticket.id);
    return !copy || progressOf(ticket) > progressOf(copy);
  });
  if (known && news.length === 0) return known;
  for (const ticket of news) byId.set(ticket.id, ticket);
  return [...byId.values()].sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1));
}

const { tickets, openTicket, replyToTicket } = ticketsApi.endpoints;

/** The passenger's tickets, newest first. Null until this device first hears of them. */
export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState: null as SupportTicket[] | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(tickets.matchFulfilled, (known, { payload }) =>
        merge(
          known,
          payload.pages.flatMap((page) => page.tickets),
        ),
      )
      .addMatcher(isAnyOf(openTicket.matchFulfilled, replyToTicket.matchFulfilled), (known, { payload }) =>
        merge(known, [payload]),
      ),
});
