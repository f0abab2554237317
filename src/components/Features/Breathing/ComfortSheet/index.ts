export {ComfortSheet} from './ComfortSheet';
