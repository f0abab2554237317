import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {MediaStore} from './MediaStore';
import type {PushGateway} from './PushGateway';

/** What an entry point passes to `createFunctions`. */
export interface ServerDependencies {
  auth: Auth;
  firestore: Firestore;
  /** Without one, only sessions whose `mediaUrl` is an https URL play. */
  mediaStore?: MediaStore;
  /** Without one, no push is sent and reminders come from the device's alarms. */
  pushGateway?: PushGateway;
}
