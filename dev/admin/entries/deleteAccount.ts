import {startAccountDeletion} from '../../../admin/startAccountDeletion';
import {createEmulatorAuth} from '../emulatorAuth';

startAccountDeletion(createEmulatorAuth);
