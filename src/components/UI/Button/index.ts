export {Button} from './Button';
