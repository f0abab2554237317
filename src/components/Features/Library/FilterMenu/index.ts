export {FilterMenu} from './FilterMenu';
