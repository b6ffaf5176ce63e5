import compression from 'compression';
import express, { type Express } from 'express';

import { allowOrigins } from './middleware/crossOrigin';
import { createGate, type RequestsPerMinute } from './middleware/gate';
import { sendRefusals } from './middleware/refusals';
import { logRequests } from './middleware/requestLog';
import { mountRoutes } from './middleware/route';
import { apiHeaders, pageHeaders } from './middleware/securityHeaders';
import { webApp } from './middleware/webApp';
import { notFound } from './refusal';
import { allRoutes } from './routes';
import { createServices } from './services';
import { type RunningChores, startChores } from './services/chores';
import type { Context } from './services/context';

export interface Api {
  app: Express;
  chores: RunningChores;
}

/** How the API meets the network. With none of these set it serves no pages, trusts nobody and limits nothing. */
export interface HttpOptions {
  /** The folder of the app's browser build. */
  webRoot?: string;
  /** Other sites whose pages may call the API. */
  corsOrigins?: string[];
  /** How many proxies stand in front, or their addresses. Only what they add to `X-Forwarded-For` is believed. */
  trustProxy?: number | string[];
  requestsPerMinute?: RequestsPerMinute;
}

export function startApi(context: Context & HttpOptions): Api {
  const services = createServices(context);
  const app = express()
    .disable('x-powered-by')
    .set('trust proxy', context.trustProxy ?? 0);

  if (context.logger.isLevelEnabled('debug')) app.use(logRequests(context.logger));
  if (context.corsOrigins?.length) app.use(allowOrigins(context.corsOrigins));
  app.use(apiHeaders, compression(), (_request, response, next) => {
    // The app's countdowns run on this header.
    response.setHeader('Date', context.clock.now().toUTCString());
    next();
  });
  mountRoutes(app, allRoutes(services), createGate(services, context.requestsPerMinute));
  if (context.webRoot) app.use(pageHeaders, webApp(context.webRoot));
  app.use((_request, _response, next) => next(notFound()));
  app.use(sendRefusals(context.logger));

  return { app, chores: startChores(services.chores, context.logger) };
}
