import {Router} from 'express';
import {z} from 'zod/v3';
import {assignPushToken, removePushToken} from '../data/pushTokens';
import {MissingProfileError} from '../data/userWrites';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/validation';

/** Tokens are queried by value, and Firestore indexes only the first 1,500 bytes. */
const MAX_TOKEN_LENGTH = 1024;

const tokenBodySchema = z
  .object({
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[!-~]+$/, 'Must be printable ASCII without spaces'),
  })
  .strict();

export function createPushTokenRoutes({
  firestore,
  pushGateway,
}: ServerDependencies): Router {
  const router = Router();

  router.put('/push-token', async (request, response) => {
    const {uid} = response.locals.caller;
    const {token} = parseInput(tokenBodySchema, request.body);
    // Registering first means that a concurrent deletion either unregisters
    // afterwards or makes the assignment fail.
    await pushGateway?.register(uid, token);
    try {
      const previousOwnerIds = await assignPushToken(firestore, uid, token);
      for (const ownerId of previousOwnerIds) {
        await pushGateway?.unregister(ownerId);
      }
    } catch (error) {
      if (error instanceof MissingProfileError) {
        await pushGateway?.unregister(uid);
      }
      throw error;
    }
    response.sendStatus(204);
  });

  router.post('/push-token/remove', async (request, response) => {
    const {uid} = response.locals.caller;
    const {token} = parseInput(tokenBodySchema, request.body);
    if (await removePushToken(firestore, uid, token)) {
      await pushGateway?.unregister(uid);
    }
    response.sendStatus(204);
  });

  return router;
}
