import path from 'node:path';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {defineWebSettings} from './admin/webSettings';
import {createFunctions} from './createFunctions';

const app = initializeApp();

// Pass `mediaStore` and `pushGateway` here to use a vendor: see docs/deployment.md.
export const {api, admin, deleteAccount, sendReminders, announceCancellation} =
  createFunctions(
    {auth: getAuth(app), firestore: getFirestore(app)},
    {
      directory: path.join(__dirname, 'pages'),
      readSettings: defineWebSettings(),
    },
  );
