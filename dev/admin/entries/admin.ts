import {startAdmin} from '../../../admin/startAdmin';
import {createEmulatorAuth} from '../emulatorAuth';

startAdmin(createEmulatorAuth);
