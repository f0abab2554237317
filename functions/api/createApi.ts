import type {Express} from 'express';
import type {ServerDependencies} from '../dependencies';
import {requireIdToken} from '../http/authentication';
import {createHttpApp} from '../http/createHttpApp';
import {limitBodySize} from '../http/validation';
import {createCatalogueRoutes} from './catalogueRoutes';
import {createCompletionRoutes} from './completionRoutes';
import {createLiveRoutes} from './liveRoutes';
import {createProfileRoutes} from './profileRoutes';
import {createPushTokenRoutes} from './pushTokenRoutes';

const MAX_BODY_BYTES = 16 * 1024;

export function createApi(dependencies: ServerDependencies): Express {
  return createHttpApp([
    limitBodySize(MAX_BODY_BYTES),
    requireIdToken(dependencies.auth),
    createProfileRoutes(dependencies),
    createCatalogueRoutes(dependencies),
    createCompletionRoutes(dependencies),
    createLiveRoutes(dependencies),
    createPushTokenRoutes(dependencies),
  ]);
}
