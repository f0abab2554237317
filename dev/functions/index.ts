import path from 'node:path';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onRequest} from 'firebase-functions/v2/https';
import type {WebPages} from '../../functions/admin/webSettings';
import {createFunctions} from '../../functions/createFunctions';
import {readStackSettings} from '../stack/settings';
import {createLocalMediaStore} from './localMediaStore';
import {createLocalPushGateway} from './localPushGateway';

const settings = readStackSettings();
const app = initializeApp();
const firestore = getFirestore(app);

const webPages: WebPages = {
  directory: path.join(__dirname, 'pages'),
  readSettings: () => ({
    apiKey: 'emulator',
    functionsUrl: settings.functionsUrl,
    additionalOrigins: [settings.authEmulatorUrl, settings.devServerUrl],
  }),
};

export const {api, admin, deleteAccount, sendReminders, announceCancellation} =
  createFunctions(
    {
      auth: getAuth(app),
      firestore,
      mediaStore: createLocalMediaStore(settings, firestore),
      pushGateway: createLocalPushGateway(settings.devServerUrl),
    },
    webPages,
  );

/** The emulators never fire a schedule, so this runs its handler at the posted `scheduleTime`. */
export const triggerSchedule = onRequest(async (request, response) => {
  await sendReminders.run({scheduleTime: request.body.scheduleTime});
  response.sendStatus(204);
});
