import type {Firestore, Transaction} from 'firebase-admin/firestore';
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
  transaction?: Transaction,
): Promise<JourneyStep[]> {
  const query = firestore.collection(COLLECTIONS.journeySteps).orderBy('order');
  const snapshot = await (transaction?.get(query) ?? query.get());
  const steps = parseDocuments(journeyStepSchema, snapshot.docs);
  return JOURNEY_MODULES.flatMap(({id}) =>
    steps.filter(step => step.moduleId === id),
  );
}
