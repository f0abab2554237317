export {NotificationSwitch} from './NotificationSwitch';
