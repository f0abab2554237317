export {DownloadDetails} from './DownloadDetails';
