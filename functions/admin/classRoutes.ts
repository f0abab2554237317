import {Router} from 'express';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {z} from 'zod/v3';
import {createClassInputSchema} from '../../src/domain/admin/classInput';
import {type LiveClass, liveClassSchema} from '../../src/domain/liveClass';
import {readClassesStarting} from '../data/liveClasses';
import {parseDocuments} from '../data/parseDocuments';
import {COLLECTIONS} from '../data/references';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/validation';
import {convertToDocument, parseRecordId, requireRecord} from './documents';

const statusChangeSchema = z
  .object({status: z.enum(['scheduled', 'cancelled'])})
  .strict();

async function readClass(
  transaction: Transaction,
  classRef: DocumentReference,
): Promise<LiveClass | undefined> {
  return parseDocuments(liveClassSchema, [await transaction.get(classRef)])[0];
}

export function createClassRoutes({firestore}: ServerDependencies): Router {
  const collection = firestore.collection(COLLECTIONS.liveClasses);
  const router = Router();

  router.get('/live-classes', async (_request, response) => {
    response.json({classes: await readClassesStarting(firestore, 0)});
  });

  router.put('/live-classes/:id', async (request, response) => {
    const classRef = collection.doc(parseRecordId(request));
    await firestore.runTransaction(async transaction => {
      const stored = await readClass(transaction, classRef);
      const liveClass: LiveClass = {
        ...parseInput(createClassInputSchema(stored, Date.now()), request.body),
        id: classRef.id,
        status: stored?.status ?? 'scheduled',
      };
      transaction.set(classRef, convertToDocument(liveClass));
    });
    response.sendStatus(204);
  });

  // The `announceCancellation` trigger sends the push.
  router.patch('/live-classes/:id', async (request, response) => {
    const classRef = collection.doc(parseRecordId(request));
    const {status} = parseInput(statusChangeSchema, request.body);
    await firestore.runTransaction(async transaction => {
      requireRecord(await readClass(transaction, classRef));
      transaction.update(classRef, {status});
    });
    response.sendStatus(204);
  });

  router.delete('/live-classes/:id', async (request, response) => {
    const classId = parseRecordId(request);
    await firestore
      .batch()
      .delete(collection.doc(classId))
      .delete(firestore.collection(COLLECTIONS.remindedClasses).doc(classId))
      .commit();
    response.sendStatus(204);
  });

  return router;
}
