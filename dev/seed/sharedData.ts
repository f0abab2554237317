import type {Firestore} from 'firebase-admin/firestore';
import {COLLECTIONS} from '../../functions/data/references';
import type {Session} from '../../src/domain/session';
import {createSampleSteps} from './journeySteps';
import {createSampleClasses} from './liveClasses';

/** Makes `records` the only documents of a top-level collection. */
export async function replaceCollection(
  firestore: Firestore,
  collectionName: string,
  records: readonly {id: string}[],
): Promise<void> {
  const collection = firestore.collection(collectionName);
  const existing = await collection.select().get();
  const recordIds = new Set(records.map(record => record.id));
  const writer = firestore.bulkWriter({throttling: false});
  await Promise.all([
    ...existing.docs
      .filter(document => !recordIds.has(document.id))
      .map(document => writer.delete(document.ref)),
    ...records.map(record => writer.set(collection.doc(record.id), record)),
    writer.close(),
  ]);
}

/** Replaces everything except users with the sample data. Classes are relative to now. */
export async function seedSharedData(
  firestore: Firestore,
  sessionsBySlug: Record<string, Session>,
): Promise<void> {
  const recordsByCollection = {
    [COLLECTIONS.sessions]: Object.values(sessionsBySlug),
    [COLLECTIONS.journeySteps]: createSampleSteps(sessionsBySlug),
    [COLLECTIONS.liveClasses]: createSampleClasses(Date.now()),
    [COLLECTIONS.remindedClasses]: [],
    [COLLECTIONS.pendingCancellations]: [],
  };
  await Promise.all(
    Object.entries(recordsByCollection).map(([collectionName, records]) =>
      replaceCollection(firestore, collectionName, records),
    ),
  );
}
