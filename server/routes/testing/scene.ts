import { supportApi } from '@shared/contract/support';

import { remoteJourney, rideTo } from '../../../demo/testing/rides';
import type { TestServer } from '../../../demo/testing/testServer';
import type { Row } from './routeTable';

/** The parts of a request, exactly as they go on the wire. */
export interface RawRequest {
  token?: string;
  id?: string;
  query?: string;
  body?: string | Uint8Array;
  headers?: Record<string, string>;
}

export function queryOf(values: object = {}): string {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return new URLSearchParams(given).toString();
}

/** A passenger with a trip and a ticket, the trip's driver, and a way to call the route as its rightful caller. */
export async function setScene(server: TestServer, route: string, row: Row) {
  const booking = { ...remoteJourney(), roundTrip: true };
  const { passenger, driver, trip, read } = await rideTo(server, row.when ?? 'accepted', { booking });
  const ticket = await passenger.call(supportApi.open, { body: { subject: 'other', message: 'A private matter.' } });
  const ids = { trip: trip.id, ticket: ticket.id, driver: driver.id, passenger: passenger.id };
  const tokens = { anyone: '', passenger: passenger.token, driver: driver.token, admin: server.admin.token };
  const [method, path = ''] = route.split(' ');

  async function send(request: RawRequest = {}) {
    const { token = tokens[row.who], id = row.id ? ids[row.id] : '1' } = request;
    const response = await fetch(`${server.url}${path.replace(/:\w+/g, id)}?${request.query ?? queryOf(row.query)}`, {
      method,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers },
      body: request.body ?? JSON.stringify(row.body),
      redirect: 'manual',
    });
    return { status: response.status, text: await response.text() };
  }
  return { ids, tokens, trip, read, send };
}
