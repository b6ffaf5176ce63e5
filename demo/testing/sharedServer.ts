import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** One server for all the tests of a file. It can be used once the first test has begun. */
export function sharedServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}
