import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {ServerDependencies} from '../../functions/dependencies';
import {createStackEnvironment, type StackSettings} from './settings';

/**
 * Points this process and its later children at the stack. The Admin SDK takes
 * emulator addresses only from the environment, so a process can use one stack.
 */
export function connectToStack(settings: StackSettings): ServerDependencies {
  Object.assign(process.env, createStackEnvironment(settings));
  const app = initializeApp({projectId: settings.projectId}, settings.runId);
  return {auth: getAuth(app), firestore: getFirestore(app)};
}
