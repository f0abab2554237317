export {BlockedDownloadNotice} from './BlockedDownloadNotice';
