import type {Firestore} from 'firebase-admin/firestore';
import {
  JOURNEY_MODULES,
  type JourneyStep,
  journeyStepSchema,
} from '../../src/domain/journey';
import {parseDocuments} from './parseDocuments';
import {COLLECTIONS} from './references';

/** Every step, sorted by module and then by `order`. */
export async function readJourneySteps(
  firestore: Firestore,
): Promise<JourneyStep[]> {
  const snapshot = await firestore
    .collection(COLLECTIONS.journeySteps)
    .orderBy('order')
    .get();
  const steps = parseDocuments(journeyStepSchema, snapshot.docs);
  return JOURNEY_MODULES.flatMap(({id}) =>
    steps.filter(step => step.moduleId === id),
  );
}
