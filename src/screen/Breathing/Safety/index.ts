export {Safety} from './Safety';
