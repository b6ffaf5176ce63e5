import { test as base, expect } from '@playwright/test';

import type { Passenger } from '../../demo/testing/actors';
import { startTestServer, type TestServer, type TestServerOptions } from '../../demo/testing/testServer';
import { WEB_ROOT } from '../../server/paths';
import { watchForFaults } from './faults';

export { expectAccessible } from './accessibility';
export { expect };

interface Fixtures {
  /** Set with `test.use`, such as for another city. */
  serverOptions: TestServerOptions;
  /** A fresh server with a ticking clock. `page.goto('/')` opens its app. */
  server: TestServer;
  /** Adds a passenger, whom the next page load finds signed in. */
  signedIn(name?: string): Promise<Passenger>;
  /** Allows the line that the browser itself logs for an answer with one of these statuses. */
  expectRefusals(...statuses: number[]): void;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer({ ticking: true, webRoot: WEB_ROOT, ...serverOptions });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  expectRefusals: [
    async ({ context }, provide) => {
      const expected = new Set<number>();
      const faults = await watchForFaults(context, expected);
      await provide((...statuses) => statuses.forEach((status) => expected.add(status)));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  signedIn: ({ server, context }, provide) =>
    provide(async (name) => {
      const passenger = await server.addPassenger(name);
      // Stored once only, so that signing out holds across a reload.
      await context.addInitScript(
        ({ origin, id, token }) => {
          if (location.origin !== origin || document.cookie.includes(id)) return;
          document.cookie = `signed-in-${id}=yes; path=/`;
          localStorage.setItem('taxi.token', token);
        },
        { origin: server.url, id: passenger.id, token: passenger.token },
      );
      return passenger;
    }),
});
