import {json, Router} from 'express';
import {z} from 'zod/v3';
import {parseInput} from '../../../functions/http/validation';
import {MemoryPushGateway} from '../../functions/memoryPushGateway';

const pushFilterSchema = z.object({
  token: z.string().optional(),
  userId: z.string().optional(),
  after: z.coerce.number().int().min(0).optional(),
});

export function createPushRoutes(): Router {
  const gateway = new MemoryPushGateway();
  const router = Router();

  router.get('/pushes', (request, response) => {
    const filter = parseInput(pushFilterSchema, request.query);
    response.set('Cache-Control', 'no-store');
    response.json({pushes: gateway.listPushes(filter)});
  });

  router.get('/push-gateway/tokens/:userId', (request, response) => {
    response.json({token: gateway.getRegisteredToken(request.params.userId)});
  });

  router.post('/push-gateway/register', json(), async ({body}, response) => {
    await gateway.register(body.userId, body.token);
    response.sendStatus(204);
  });

  router.post('/push-gateway/unregister', json(), async ({body}, response) => {
    await gateway.unregister(body.userId);
    response.sendStatus(204);
  });

  router.post('/push-gateway/send', json(), async ({body}, response) => {
    await gateway.send(body.userId, body.payload);
    response.sendStatus(204);
  });

  return router;
}
