import {Router} from 'express';
import {z} from 'zod/v3';
import {readLiveSchedule, saveReminderEnabled} from '../data/liveClasses';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/validation';

const reminderParamsSchema = z.object({classId: z.string().uuid()});
const reminderBodySchema = z.object({enabled: z.boolean()}).strict();

export function createLiveRoutes({firestore}: ServerDependencies): Router {
  const router = Router();

  router.get('/live-classes', async (_request, response) => {
    const {uid} = response.locals.caller;
    response.json(await readLiveSchedule(firestore, uid, Date.now()));
  });

  router.put('/reminders/:classId', async (request, response) => {
    const {uid} = response.locals.caller;
    const {classId} = parseInput(reminderParamsSchema, request.params);
    const {enabled} = parseInput(reminderBodySchema, request.body);
    await saveReminderEnabled(firestore, uid, classId, enabled);
    response.sendStatus(204);
  });

  return router;
}
