import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import type { RequestHandler } from 'express';
import helmet from 'helmet';

type Policy = Record<string, string[]>;

const NONE = ["'none'"];
const SELF = "'self'";

function headersFor(policy: Policy): RequestHandler {
  // Helmet's headers are the same for every request, so it runs once rather than a dozen handlers per poll.
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: NONE, frameAncestors: NONE, ...policy } },
    // The checkout and Facebook windows leave for another site, and must still reach their opener on return.
    crossOriginOpenerPolicy: false,
    // Photos are shown by an app that may be hosted elsewhere.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    xFrameOptions: { action: 'deny' },
    // Browsers complain about this one over plain HTTP, and the rest mean nothing to a current browser.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  })(sample.req, sample, () => undefined);

  const headers = new Map(Object.entries(sample.getHeaders() as Record<string, string>));
  return (_request, response, next) => {
    response.setHeaders(headers);
    next();
  };
}

/** Data is never a page: it may load and run nothing. */
export const apiHeaders = headersFor({});

/** The token sits in localStorage, so no script but our own may run, and it may call no server but this one. */
export const pageHeaders = headersFor({
  scriptSrc: [SELF],
  workerSrc: [SELF, 'blob:'],
  // A picked photo is read from a blob or data address.
  connectSrc: [SELF, 'blob:', 'data:'],
  // react-native-web writes its styles at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:', 'https:'],
  fontSrc: [SELF, 'data:'],
  // A receipt is printed from a frame.
  frameSrc: [SELF, 'blob:'],
  frameAncestors: [SELF],
  manifestSrc: [SELF],
  baseUri: NONE,
  formAction: [SELF],
});
