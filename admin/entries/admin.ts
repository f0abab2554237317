import {createFirebaseAuth} from '../services/connection';
import {startAdmin} from '../startAdmin';

startAdmin(createFirebaseAuth);
