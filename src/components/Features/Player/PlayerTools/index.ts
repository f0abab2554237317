export {PlayerTools} from './PlayerTools';
