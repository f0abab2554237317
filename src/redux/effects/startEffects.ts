import type {Services} from '../../services/createServices';
import type {AppStore} from '../store';
import {startAlarmSync} from './alarmSync';
import {startDownloadWorker} from './downloadWorker';
import {startPermissionPrompt} from './permissionPrompt';
import {startPushListener} from './pushListener';
import {startReminderSync} from './reminderSync';
import {startServerSync} from './serverSync';

/**
 * Starts the background work, and returns the function that stops it. The store
 * must be rehydrated: with the initial state, files and alarms would be removed.
 */
export function startEffects(store: AppStore, services: Services): () => void {
  const stopFunctions = [
    ...startServerSync(store, services),
    startReminderSync(store, services),
    startAlarmSync(store, services),
    startPermissionPrompt(store),
    startPushListener(store, services),
    startDownloadWorker(store, services),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
