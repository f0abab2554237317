import path from 'node:path';
import {Router, urlencoded} from 'express';
import {callAccountsApi, listResetEmails} from '../authEmulator';
import type {StackSettings} from '../settings';
import {
  renderExpiredLink,
  renderInbox,
  renderResetForm,
  renderResetSuccess,
} from './inboxPages';

/** Firebase Authentication's own minimum. */
const MIN_PASSWORD_LENGTH = 6;
const FONT_PATH =
  require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');

export function createInboxRoutes(settings: StackSettings): Router {
  const router = Router();

  async function findResetEmail(code: string) {
    const resetEmails = await listResetEmails(settings);
    return resetEmails.find(resetEmail => resetEmail.code === code);
  }

  router.get('/figtree.ttf', (_request, response) => {
    response.sendFile(path.basename(FONT_PATH), {
      root: path.dirname(FONT_PATH),
    });
  });

  router.get('/inbox', async (_request, response) => {
    response.send(renderInbox(await listResetEmails(settings)));
  });

  router.get('/inbox/:code', async (request, response) => {
    const resetEmail = await findResetEmail(request.params.code);
    if (resetEmail) {
      response.send(renderResetForm(resetEmail));
    } else {
      response.status(404).send(renderExpiredLink());
    }
  });

  router.post('/inbox/:code', urlencoded(), async (request, response) => {
    const resetEmail = await findResetEmail(request.params.code);
    const newPassword = String(request.body?.password ?? '');
    if (!resetEmail) {
      response.status(404).send(renderExpiredLink());
    } else if (newPassword.length < MIN_PASSWORD_LENGTH) {
      const message = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
      response.status(400).send(renderResetForm(resetEmail, message));
    } else {
      await callAccountsApi(settings, 'resetPassword', {
        oobCode: resetEmail.code,
        newPassword,
      });
      response.send(renderResetSuccess(settings.webUrl));
    }
  });

  return router;
}
