export {Icon} from './Icon';
