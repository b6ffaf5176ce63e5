import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { sendRefusals } from './middleware/refusals';
import { mountRoutes } from './middleware/route';
import { notFound } from './refusal';
import { allRoutes } from './routes';
import { createServices } from './services';
import { type RunningChores, startChores } from './services/chores';
import type { Context } from './services/context';

export interface Api {
  app: Express;
  chores: RunningChores;
}

export function startApi(context: Context): Api {
  const services = createServices(context);
  const app = express();

  app.use(helmet(), compression(), (_request, response, next) => {
    // The app's countdowns run on this header.
    response.setHeader('Date', context.clock.now().toUTCString());
    next();
  });
  mountRoutes(app, allRoutes(services), services.identify);
  app.use((_request, _response, next) => next(notFound()));
  app.use(sendRefusals(context.logger));

  return { app, chores: startChores(services.chores, context.logger) };
}
