export {SaveFailedNotice} from './SaveFailedNotice';
