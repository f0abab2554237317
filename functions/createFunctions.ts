import {onDocumentUpdated} from 'firebase-functions/v2/firestore';
import {onCall, onRequest} from 'firebase-functions/v2/https';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {DELETION_TIMEOUT_SECONDS} from '../src/domain/accountDeletion';
import {createAdmin} from './admin/createAdmin';
import type {WebPages} from './admin/webSettings';
import {handleClassUpdate} from './announcements/cancellations';
import {runMinuteTick} from './announcements/minuteTick';
import {createApi} from './api/createApi';
import {handleDeleteAccount} from './deleteAccount';
import type {ServerDependencies} from './dependencies';

/** Shorter than `CLAIM_LEASE_MS`, so that a claim expires only after its invocation has ended. */
const ANNOUNCEMENT_TIMEOUT_SECONDS = 240;
/** Enough for one piece of an upload on a slow connection. */
const ADMIN_TIMEOUT_SECONDS = 300;

export function createFunctions(
  dependencies: ServerDependencies,
  webPages: WebPages,
) {
  return {
    // The Express apps answer CORS themselves: the built-in option cannot expose headers.
    api: onRequest({cors: false}, createApi(dependencies)),

    admin: onRequest(
      {cors: false, memory: '512MiB', timeoutSeconds: ADMIN_TIMEOUT_SECONDS},
      createAdmin(dependencies, webPages),
    ),

    deleteAccount: onCall({timeoutSeconds: DELETION_TIMEOUT_SECONDS}, request =>
      handleDeleteAccount(dependencies, request),
    ),

    sendReminders: onSchedule(
      {schedule: '* * * * *', timeoutSeconds: ANNOUNCEMENT_TIMEOUT_SECONDS},
      event => runMinuteTick(dependencies, Date.parse(event.scheduleTime)),
    ),

    announceCancellation: onDocumentUpdated(
      {
        document: 'liveClasses/{classId}',
        timeoutSeconds: ANNOUNCEMENT_TIMEOUT_SECONDS,
      },
      event =>
        event.data && handleClassUpdate(dependencies, event.data, Date.now()),
    ),
  };
}
