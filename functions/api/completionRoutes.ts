import {Router} from 'express';
import {completionSchema} from '../../src/domain/completion';
import {readCompletionSummary, storeCompletion} from '../data/completions';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/validation';

export function createCompletionRoutes({
  firestore,
}: ServerDependencies): Router {
  const router = Router();

  router.post('/completions', async (request, response) => {
    const {uid} = response.locals.caller;
    const completion = parseInput(completionSchema, request.body);
    response.json({stored: await storeCompletion(firestore, uid, completion)});
  });

  router.get('/completions/summary', async (_request, response) => {
    const {uid} = response.locals.caller;
    response.json(await readCompletionSummary(firestore, uid));
  });

  return router;
}
