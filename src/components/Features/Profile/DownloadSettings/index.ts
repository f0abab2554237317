export {DownloadSettings} from './DownloadSettings';
