import {connectToStack} from '../../dev/stack/adminSdk';
import {readStackSettings} from '../../dev/stack/settings';

/** The addresses and directories of the stack that this run started. */
export const stack = readStackSettings();

/** Admin SDK clients for the stack's emulators. */
export const {auth, firestore} = connectToStack(stack);
