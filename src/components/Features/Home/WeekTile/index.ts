export {WeekTile} from './WeekTile';
