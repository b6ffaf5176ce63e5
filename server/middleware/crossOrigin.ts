import cors from 'cors';
import type { RequestHandler } from 'express';

/** Lets pages at these origins call the API, and read the headers that countdowns and polls rely on. */
export function allowOrigins(origin: string[]): RequestHandler {
  return cors({ origin, exposedHeaders: ['Date', 'ETag', 'Retry-After'], maxAge: 7200 });
}
