export {TabTitle} from './TabTitle';
