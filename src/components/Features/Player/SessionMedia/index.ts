export {SessionMedia} from './SessionMedia';
