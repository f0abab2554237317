export {FormScreen} from './FormScreen';
