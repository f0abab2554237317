export {Live} from './Live';
