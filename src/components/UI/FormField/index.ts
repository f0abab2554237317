export {FormField} from './FormField';
