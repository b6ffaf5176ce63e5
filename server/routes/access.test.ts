import { expect, it } from 'vitest';

import { PLAZA } from '../../demo/testing/actors';
import { sharedServer } from '../../demo/testing/sharedServer';
import type { Services } from '../services';
import { allRoutes } from '.';
import { ENDPOINTS, nameOf, ROUTE_TABLE } from './testing/routeTable';
import { setScene } from './testing/scene';

const server = sharedServer();

it('has a row for every route, and a route for every endpoint of the contract', () => {
  const mounted = allRoutes({} as Services).map(({ endpoint }) => nameOf(endpoint));
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(mounted.toSorted());
  expect(ENDPOINTS.map(nameOf).sort()).toEqual(mounted.toSorted());
});

it.each(Object.entries(ROUTE_TABLE))('%s answers only those it is for', async (route, row) => {
  const { ids, tokens, trip, read, send } = await setScene(server, route, row);
  const wrongTokens = ['made-up', ...Object.values(tokens).filter((token) => token !== tokens[row.who])];

  if (row.who === 'anyone') {
    for (const token of ['', ...wrongTokens]) expect((await send({ token })).text).not.toContain('"unauthorized"');
    return;
  }
  for (const token of wrongTokens) expect((await send({ token })).status).toBe(401);

  if (row.who !== 'admin') {
    const stranger = await (row.who === 'passenger' ? server.addPassenger() : server.addDriver(PLAZA));
    const answer = await send({ token: stranger.token });
    for (const id of Object.values(ids)) expect(answer.text).not.toContain(id);
    if (row.id) {
      expect(answer.status).toBe(404);
      expect(answer).toEqual(await send({ token: stranger.token, id: crypto.randomUUID() }));
    }
  }

  expect(await read()).toEqual(trip);
  const rightful = await send();
  expect(rightful.text).not.toMatch(/"(unauthorized|not_found|invalid_input|server_error)"/);
});
