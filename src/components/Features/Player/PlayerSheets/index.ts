export {PlayerSheets} from './PlayerSheets';
