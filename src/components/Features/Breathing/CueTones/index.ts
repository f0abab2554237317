export {CueTones} from './CueTones';
