import {createFirebaseAuth} from '../services/connection';
import {startAccountDeletion} from '../startAccountDeletion';

startAccountDeletion(createFirebaseAuth);
