import { Router } from 'express';
import staticFiles from 'express-static-gzip';

/** The addresses that the app's own navigation answers. All others belong to the API. */
const APP_PAGES = ['/', '/app{/*page}', '/follow/*token'];

/** Expo names such a file after its content, so it can be kept for ever. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^\\/]+$/;

/** Serves the app's browser build from `root`, in the compressed copies that the build left beside each file. */
export function webApp(root: string): Router {
  const files = staticFiles(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      redirect: false,
      setHeaders(response, file) {
        response.setHeader('Cache-Control', HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  return Router()
    .get(APP_PAGES, (request, _response, next) => {
      request.url = '/index.html';
      next();
    })
    .get('/*file', files);
}
