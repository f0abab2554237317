import {createHash} from 'node:crypto';
import type {
  Firestore,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import {
  type ListedSession,
  listedSessionSchema,
  type Session,
  sessionSchema,
} from '../../src/domain/session';
import {parseDocuments} from './parseDocuments';
import {COLLECTIONS, getSessionRef} from './references';

interface Catalogue {
  /** Published sessions, newest first. */
  sessions: ListedSession[];
  contentHash: string;
}

const sessionListingSchema = sessionSchema
  .transform(session => ({
    ...session,
    hasCaptions: Boolean(session.captions?.length),
  }))
  .pipe(listedSessionSchema);

/** Returns the session, published or not, or undefined if `sessionId` is unknown or malformed. */
export async function readSession(
  firestore: Firestore,
  sessionId: string,
  transaction?: Transaction,
): Promise<Session | undefined> {
  if (!sessionSchema.shape.id.safeParse(sessionId).success) {
    return undefined;
  }
  const sessionRef = getSessionRef(firestore, sessionId);
  const document = await (transaction?.get(sessionRef) ?? sessionRef.get());
  return parseDocuments(sessionSchema, [document])[0];
}

function getRevision(snapshot: QuerySnapshot): string {
  return snapshot.docs
    .map(document => `${document.id}@${document.updateTime.valueOf()}`)
    .join();
}

/**
 * Returns a function that reads the current catalogue. Captions make session
 * documents large, so it fetches them in full only after an update time changes.
 */
export function createCatalogueReader(
  firestore: Firestore,
): () => Promise<Catalogue> {
  const publishedSessions = firestore
    .collection(COLLECTIONS.sessions)
    .where('published', '==', true)
    .orderBy('publishedAt', 'desc');
  let cache: {revision: string; catalogue: Catalogue} | undefined;

  return async () => {
    if (cache) {
      const projection = await publishedSessions.select('mediaVersion').get();
      if (getRevision(projection) === cache.revision) {
        return cache.catalogue;
      }
    }
    const snapshot = await publishedSessions.get();
    const sessions = parseDocuments(sessionListingSchema, snapshot.docs);
    const contentHash = createHash('sha256')
      .update(JSON.stringify(sessions))
      .digest('base64url');
    cache = {
      revision: getRevision(snapshot),
      catalogue: {sessions, contentHash},
    };
    return cache.catalogue;
  };
}
