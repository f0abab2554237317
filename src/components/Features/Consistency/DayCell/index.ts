export {DAY_CELL_MAX_FONT_SCALE, DayCell} from './DayCell';
