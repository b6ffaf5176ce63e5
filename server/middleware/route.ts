import { promisify } from 'node:util';

import express, { type Express, type Request, type Response } from 'express';
import type { z } from 'zod';

import type { Endpoint, ParamsOf, ResponseOf } from '@shared/contract/endpoint';
import { RULES } from '@shared/rules';

import type { Gate } from './gate';
import { parseInput } from './parseInput';

export const MAX_BODY_BYTES = 16 * 1024;

/** A request after its token and input have been checked. */
export interface Call<E extends Endpoint> {
  /** The passenger's or the driver's id, as the endpoint's role says. Empty if it is open to all. */
  callerId: string;
  token: string;
  params: ParamsOf<E>;
  query: E extends { query: z.ZodType } ? z.output<E['query']> : undefined;
  body: E extends { body: z.ZodType } ? z.output<E['body']> : E extends { upload: string } ? Buffer : undefined;
  request: Request;
  response: Response;
}

/** A download's handler returns its bytes, or null for 204. */
type Answer<E extends Endpoint> = E extends { download: string }
  ? Uint8Array | string | null
  : E extends { response: z.ZodType }
    ? ResponseOf<E>
    : void;

export interface Route {
  endpoint: Endpoint;
  handle(call: Call<Endpoint>): unknown;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
): Route {
  return { endpoint, handle: handle as Route['handle'] };
}

// The endpoint says what its body is, so a missing Content-Type changes nothing.
const readJson = promisify(express.json({ limit: MAX_BODY_BYTES, type: () => true }));
const readBytes = promisify(express.raw({ limit: MAX_BODY_BYTES, type: () => true }));
const readImage = promisify(express.raw({ limit: RULES.maxPhotoBytes, type: () => true }));

async function readBody(endpoint: Endpoint, request: Request, response: Response): Promise<unknown> {
  if (endpoint.upload) {
    await (endpoint.upload.startsWith('image/') ? readImage : readBytes)(request, response);
    return request.body ?? Buffer.alloc(0);
  }
  if (!endpoint.body) return undefined;
  await readJson(request, response);
  return parseInput(endpoint.body, request.body ?? {});
}

function send(endpoint: Endpoint, response: Response, answer: unknown): void {
  if (answer === undefined || answer === null) response.status(204).end();
  else if (endpoint.download) response.type(endpoint.download).send(answer);
  else response.json(answer);
}

export function mountRoutes(app: Express, routes: readonly Route[], admit: Gate): void {
  for (const { endpoint, handle } of routes) {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    app[method](endpoint.path, async (request, response) => {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
      const callerId = await admit(endpoint, token, request);

      const query = endpoint.query && parseInput(endpoint.query, request.query);
      const body = await readBody(endpoint, request, response);
      response.setHeader('Cache-Control', 'private, no-cache');
      // fetch() adds "no-cache" to a request with its own If-None-Match, and Express would then never answer 304.
      delete request.headers['cache-control'];
      const call = { callerId, token, params: request.params, query, body, request, response } as Call<Endpoint>;
      send(endpoint, response, await handle(call));
    });
  }
}
