export {IconButton} from './IconButton';
