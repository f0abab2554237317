export {Screen} from './Screen';
