export {AppText} from './AppText';
