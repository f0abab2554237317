export {Consistency} from './Consistency';
