import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Express } from 'express';

import { createMessageClasses } from './messageClasses';
import { StartupError } from './startupError';

export interface Listener {
  /** Where this machine reaches the server. */
  url: string;
  /** What it is bound to. */
  address: string;
  serve(handler: RequestListener): void;
  /** Faster than `serve`, for an app that is served from here on. */
  serveApp(app: Express): void;
  /** Stops accepting, and resolves once the requests in flight are answered. */
  close(): Promise<void>;
}

export const ANY_ADDRESS = ['0.0.0.0', '::'];

/** The app gives up on a request after this long, so nobody is waiting for a later answer. */
const DRAIN_MS = 15_000;
/** Longer than a load balancer's usual 60 s, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;

const stillStarting: RequestListener = (_request, response) =>
  response
    .writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': 2, Refresh: 2 })
    .end(JSON.stringify({ code: 'unavailable', message: 'The server is starting. Try again in a moment.' }));

function explain({ code }: NodeJS.ErrnoException, host: string, port: number): string {
  if (code === 'EADDRINUSE') return `Port ${port} is already in use. Stop what is using it, or set PORT to another.`;
  if (code === 'EACCES') return `This user may not open port ${port}. Set PORT to one above 1023.`;
  return `Cannot listen on ${host} (${code}). HOST must be an address of this machine, or 0.0.0.0 for all of them.`;
}

/** Takes the port first, so that a taken one fails at once and port 0 is known before anything needs the address. */
export async function listen(host: string, port: number): Promise<Listener> {
  let current = stillStarting;
  let inFlight = 0;
  const hangUpIfDrained = (): void => {
    if (!server.listening && inFlight === 0) server.closeAllConnections();
  };
  const answered = (): void => {
    inFlight -= 1;
    hangUpIfDrained();
  };
  const messages = createMessageClasses();
  const server = createServer({ ...messages.options, keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    inFlight += 1;
    response.on('close', answered);
    if (!server.listening) response.setHeader('Connection', 'close');
    current(request, response);
  });

  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(explain(error, host, port));
  });
  const { address, family, port: boundPort } = server.address() as AddressInfo;
  const hostname = ANY_ADDRESS.includes(address) ? '127.0.0.1' : family === 'IPv6' ? `[${address}]` : address;
  return {
    url: `http://${hostname}:${boundPort}`,
    address,
    serve(handler) {
      current = handler;
    },
    serveApp(app) {
      messages.fitTo(app);
      current = app;
    },
    async close() {
      const closed = once(server.close(), 'close');
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      hangUpIfDrained();
      await closed;
      clearTimeout(deadline);
    },
  };
}
