import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listener {
  /** Where this machine reaches the server. */
  url: string;
  serve(handler: RequestListener): void;
  /** Stops accepting, and resolves once the requests in flight are answered. */
  close(): Promise<void>;
}

const ANY_ADDRESS = ['0.0.0.0', '::'];

/** Takes the port first, so that a taken one fails at once and port 0 is known before anything needs the address. */
export async function listen(host: string, port: number): Promise<Listener> {
  let current: RequestListener = (_request, response) => response.writeHead(503, { 'Retry-After': 1 }).end();
  const server = createServer((request, response) => current(request, response));
  await once(server.listen(port, host), 'listening');
  const { address, family, port: boundPort } = server.address() as AddressInfo;
  const hostname = ANY_ADDRESS.includes(address) ? '127.0.0.1' : family === 'IPv6' ? `[${address}]` : address;
  return {
    url: `http://${hostname}:${boundPort}`,
    serve(handler) {
      current = handler;
    },
    async close() {
      await once(server.close(), 'close');
    },
  };
}
