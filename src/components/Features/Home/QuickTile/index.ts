export {QuickTile} from './QuickTile';
