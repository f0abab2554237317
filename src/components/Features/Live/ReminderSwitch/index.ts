export {ReminderSwitch} from './ReminderSwitch';
