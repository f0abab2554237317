export {NextClassTile} from './NextClassTile';
