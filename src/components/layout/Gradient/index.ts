export {Gradient} from './Gradient';
