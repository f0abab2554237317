import cors from 'cors';
import express, {type Express, type RequestHandler} from 'express';
import {rejectUnknownRoute, sendError} from './errors';

const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;

/** An Express app that runs `handlers` in order, with CORS and JSON errors. */
export function createHttpApp(handlers: RequestHandler[]): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');

  // Any origin is safe: the credential is a Bearer token, which browsers never attach by themselves.
  app.use(cors({exposedHeaders: ['ETag'], maxAge: PREFLIGHT_MAX_AGE_SECONDS}));
  app.use((_request, response, next) => {
    // Keeps health answers out of the device's HTTP cache.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(handlers);
  app.use(rejectUnknownRoute);
  app.use(sendError);
  return app;
}
