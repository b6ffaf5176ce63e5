import compression from 'compression';
import express, { type Express } from 'express';

import { sendRefusals } from './middleware/refusals';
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

/** How the API meets the network. With none of these set it serves no pages. */
export interface HttpOptions {
  /** The folder of the app's browser build. */
  webRoot?: string;
}

export function startApi(context: Context & HttpOptions): Api {
  const services = createServices(context);
  const app = express().disable('x-powered-by');

  app.use(apiHeaders, compression(), (_request, response, next) => {
    // The app's countdowns run on this header.
    response.setHeader('Date', context.clock.now().toUTCString());
    next();
  });
  mountRoutes(app, allRoutes(services), services.identify);
  if (context.webRoot) app.use(pageHeaders, webApp(context.webRoot));
  app.use((_request, _response, next) => next(notFound()));
  app.use(sendRefusals(context.logger));

  return { app, chores: startChores(services.chores, context.logger) };
}
