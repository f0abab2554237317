import {once} from 'node:events';
import {createServer} from 'node:http';
import cors from 'cors';
import express from 'express';
import {rejectUnknownRoute, sendError} from '../../../functions/http/errors';
import type {Service} from '../service';
import {HOST, type StackSettings} from '../settings';
import {createInboxRoutes} from './inboxRoutes';
import {createMediaRoutes} from './mediaRoutes';
import {createPushRoutes} from './pushRoutes';

/** Stands in for a media host, a push service and an email inbox. */
export function startDevServer(settings: StackSettings, port: number): Service {
  const app = express();
  app.use(cors({exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag']}));
  app.get('/', (_request, response) => response.redirect('/inbox'));
  app.use(createMediaRoutes(settings));
  app.use(createPushRoutes());
  app.use(createInboxRoutes(settings));
  app.use(rejectUnknownRoute);
  app.use(sendError);

  const server = createServer(app).listen(port, HOST);
  return {
    ready: once(server, 'listening'),
    stop() {
      server.close().closeAllConnections();
      return once(server, 'close');
    },
  };
}
