import cors from 'cors';
import express, {type Express} from 'express';
import type {ServerDependencies} from '../dependencies';
import {requireIdToken} from '../http/authentication';
import {rejectUnknownRoute, sendError} from '../http/errors';
import {limitBodySize} from '../http/validation';
import {createCatalogueRoutes} from './catalogueRoutes';
import {createCompletionRoutes} from './completionRoutes';
import {createLiveRoutes} from './liveRoutes';
import {createProfileRoutes} from './profileRoutes';
import {createPushTokenRoutes} from './pushTokenRoutes';

const MAX_BODY_BYTES = 16 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;

export function createApi(dependencies: ServerDependencies): Express {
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
  app.use(limitBodySize(MAX_BODY_BYTES));
  app.use(requireIdToken(dependencies.auth));

  app.use(createProfileRoutes(dependencies));
  app.use(createCatalogueRoutes(dependencies));
  app.use(createCompletionRoutes(dependencies));
  app.use(createLiveRoutes(dependencies));
  app.use(createPushTokenRoutes(dependencies));

  app.use(rejectUnknownRoute);
  app.use(sendError);
  return app;
}
