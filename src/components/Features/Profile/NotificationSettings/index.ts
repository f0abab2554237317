export {NotificationSettings} from './NotificationSettings';
