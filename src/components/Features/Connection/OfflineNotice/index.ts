export {OfflineNotice} from './OfflineNotice';
