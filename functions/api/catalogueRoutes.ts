import {Router} from 'express';
import {httpsUrlSchema} from '../../src/domain/liveClass';
import type {Session} from '../../src/domain/session';
import {readJourneySteps} from '../data/journeySteps';
import {createCatalogueReader, readSession} from '../data/sessions';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import type {MediaStore} from '../MediaStore';

/** The URL that `session` plays from. The caller decides who may have it. */
export async function resolveMediaUrl(
  session: Session,
  mediaStore: MediaStore | undefined,
): Promise<string> {
  if (session.mediaUrl === '') {
    throw new HttpError(404, 'The session has no media');
  }
  const httpsUrl = httpsUrlSchema.safeParse(session.mediaUrl);
  if (httpsUrl.success) {
    return httpsUrl.data;
  }
  if (!mediaStore) {
    throw new HttpError(
      503,
      `The mediaUrl of session ${session.id} needs a MediaStore, and none is configured`,
    );
  }
  return mediaStore.getUrl(session.id);
}

export function createCatalogueRoutes({
  firestore,
  mediaStore,
}: ServerDependencies): Router {
  const readCatalogue = createCatalogueReader(firestore);
  const router = Router();

  async function readPublishedSession(sessionId: string): Promise<Session> {
    const session = await readSession(firestore, sessionId);
    if (!session?.published) {
      throw new HttpError(404, 'Unknown session');
    }
    return session;
  }

  router.get('/sessions', async (request, response) => {
    const {sessions, contentHash} = await readCatalogue();
    const etag = `"${contentHash}"`;
    response.set('ETag', etag);
    // Not `request.fresh`, which is false under the `Cache-Control: no-cache` that fetch adds.
    if (request.get('If-None-Match')?.includes(etag)) {
      response.sendStatus(304);
    } else {
      response.json({sessions});
    }
  });

  router.get('/sessions/:id/media', async (request, response) => {
    const session = await readPublishedSession(request.params.id);
    response.json({
      url: await resolveMediaUrl(session, mediaStore),
      mediaVersion: session.mediaVersion,
    });
  });

  router.get('/sessions/:id/captions', async (request, response) => {
    const session = await readPublishedSession(request.params.id);
    response.json({captions: session.captions ?? []});
  });

  router.get('/journey', async (_request, response) => {
    response.json({steps: await readJourneySteps(firestore)});
  });

  return router;
}
