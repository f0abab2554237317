export {Player} from './Player';
