export {Fade} from './Fade';
