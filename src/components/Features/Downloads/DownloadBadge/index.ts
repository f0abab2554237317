export {DownloadBadge} from './DownloadBadge';
