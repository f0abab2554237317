import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express, {type Response} from 'express';
import type {Request} from 'firebase-functions/v2/https';
import {HOST} from '../../dev/stack/settings';

/**
 * Serves an HTTP function in this process while `action` runs, so that a test can
 * pass it dependencies of its own. Bodies are parsed as Cloud Functions parses them.
 */
export async function serveFunction<Result>(
  handler: (request: Request, response: Response) => unknown,
  action: (url: string) => Promise<Result>,
): Promise<Result> {
  const parserOptions = {
    limit: '32mb',
    verify: (request: object, _response: unknown, rawBody: Buffer) =>
      Object.assign(request, {rawBody}),
  };
  const server = express()
    .use(express.json(parserOptions))
    .use(express.raw({...parserOptions, type: '*/*'}))
    .use((request, response) => {
      handler(request as Request, response);
    })
    .listen(0, HOST);
  await once(server, 'listening');
  try {
    return await action(
      `http://${HOST}:${(server.address() as AddressInfo).port}`,
    );
  } finally {
    server.close().closeAllConnections();
  }
}
