export {Journey} from './Journey';
