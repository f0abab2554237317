export {Chip} from './Chip';
