export {MonthCalendar} from './MonthCalendar';
