import {type Request, Router} from 'express';
import {z} from 'zod/v3';
import {sessionSummarySchema} from '../../src/domain/admin/sessionRecord';
import {resolveMediaUrl} from '../api/catalogueRoutes';
import {parseDocuments} from '../data/parseDocuments';
import {COLLECTIONS} from '../data/references';
import {readSession} from '../data/sessions';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/validation';
import {parseRecordId, requireRecord} from './documents';
import {
  deleteSession,
  publishSession,
  saveSession,
  unpublishSession,
} from './sessionWrites';

const publicationSchema = z.object({published: z.boolean()}).strict();

export function createSessionRoutes(dependencies: ServerDependencies): Router {
  const {firestore, mediaStore} = dependencies;
  const router = Router();

  async function readRequestedSession(request: Request) {
    return requireRecord(await readSession(firestore, parseRecordId(request)));
  }

  router.get('/sessions', async (_request, response) => {
    const {docs} = await firestore
      .collection(COLLECTIONS.sessions)
      .select(...Object.keys(sessionSummarySchema.shape))
      .get();
    const sessions = parseDocuments(sessionSummarySchema, docs).sort(
      (first, second) => first.title.localeCompare(second.title),
    );
    response.json({sessions});
  });

  router.get('/sessions/:id', async (request, response) => {
    response.json({session: await readRequestedSession(request)});
  });

  router.get('/sessions/:id/media', async (request, response) => {
    const session = await readRequestedSession(request);
    response.json({url: await resolveMediaUrl(session, mediaStore)});
  });

  router.put('/sessions/:id', async (request, response) => {
    await saveSession(dependencies, parseRecordId(request), request.body);
    response.sendStatus(204);
  });

  router.patch('/sessions/:id', async (request, response) => {
    const {published} = parseInput(publicationSchema, request.body);
    const updateSession = published ? publishSession : unpublishSession;
    await updateSession(dependencies, parseRecordId(request));
    response.sendStatus(204);
  });

  router.delete('/sessions/:id', async (request, response) => {
    await deleteSession(dependencies, parseRecordId(request));
    response.sendStatus(204);
  });

  return router;
}
