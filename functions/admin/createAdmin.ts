import {type Express, Router} from 'express';
import type {ServerDependencies} from '../dependencies';
import {requireIdToken} from '../http/authentication';
import {createHttpApp} from '../http/createHttpApp';
import {limitBodySize} from '../http/validation';
import {createClassRoutes} from './classRoutes';
import {requireInstructor} from './instructorRole';
import {createPageRoutes} from './pageRoutes';
import {createSessionRoutes} from './sessionRoutes';
import {createStepRoutes} from './stepRoutes';
import {createUploadRoutes} from './uploadRoutes';
import type {WebPages} from './webSettings';

/** Larger than any valid session with its captions. */
const MAX_JSON_BODY_BYTES = 1024 ** 2;

export function createAdmin(
  dependencies: ServerDependencies,
  webPages: WebPages,
): Express {
  const instructorRoutes = Router().use(
    '/api',
    requireIdToken(dependencies.auth),
    requireInstructor(dependencies.auth),
    Router().get('/access', (_request, response) => response.sendStatus(204)),
    createUploadRoutes(dependencies),
    limitBodySize(MAX_JSON_BODY_BYTES),
    createSessionRoutes(dependencies),
    createStepRoutes(dependencies),
    createClassRoutes(dependencies),
  );
  return createHttpApp([
    createPageRoutes(dependencies, webPages),
    instructorRoutes,
  ]);
}
