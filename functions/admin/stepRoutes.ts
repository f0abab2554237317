import {isDeepStrictEqual} from 'node:util';
import {Router} from 'express';
import type {Transaction} from 'firebase-admin/firestore';
import {
  describeStep,
  removeStep,
  stepInputSchema,
  upsertStep,
} from '../../src/domain/admin/stepInput';
import type {JourneyStep} from '../../src/domain/journey';
import type {Session} from '../../src/domain/session';
import {readJourneySteps} from '../data/journeySteps';
import {COLLECTIONS} from '../data/references';
import {readSession} from '../data/sessions';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {parseInput} from '../http/validation';
import {parseRecordId} from './documents';

function assertSessionAvailable(
  session: Session | undefined,
  otherSteps: readonly JourneyStep[],
): void {
  if (!session?.published) {
    throw new HttpError(409, 'A step needs a published session.');
  }
  // Completions are per session, so a second step with the same one would start out complete.
  const duplicate = otherSteps.find(({sessionId}) => sessionId === session.id);
  if (duplicate) {
    throw new HttpError(
      409,
      `That session is already ${describeStep(duplicate)}.`,
    );
  }
}

export function createStepRoutes({firestore}: ServerDependencies): Router {
  const collection = firestore.collection(COLLECTIONS.journeySteps);
  const router = Router();

  function writeChangedSteps(
    transaction: Transaction,
    storedSteps: readonly JourneyStep[],
    updatedSteps: readonly JourneyStep[],
  ): void {
    for (const step of updatedSteps) {
      if (!storedSteps.some(stored => isDeepStrictEqual(stored, step))) {
        transaction.set(collection.doc(step.id), step);
      }
    }
  }

  router.get('/journey-steps', async (_request, response) => {
    response.json({steps: await readJourneySteps(firestore)});
  });

  router.put('/journey-steps/:id', async (request, response) => {
    const stepId = parseRecordId(request);
    const input = parseInput(stepInputSchema, request.body);
    await firestore.runTransaction(async transaction => {
      const steps = await readJourneySteps(firestore, transaction);
      assertSessionAvailable(
        await readSession(firestore, input.sessionId, transaction),
        steps.filter(({id}) => id !== stepId),
      );
      writeChangedSteps(transaction, steps, upsertStep(steps, stepId, input));
    });
    response.sendStatus(204);
  });

  router.delete('/journey-steps/:id', async (request, response) => {
    const stepId = parseRecordId(request);
    await firestore.runTransaction(async transaction => {
      const steps = await readJourneySteps(firestore, transaction);
      transaction.delete(collection.doc(stepId));
      writeChangedSteps(transaction, steps, removeStep(steps, stepId));
    });
    response.sendStatus(204);
  });

  return router;
}
